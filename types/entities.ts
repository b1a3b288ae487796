import type { components, paths } from "@/types/api-schema";

export type Schemas = components["schemas"];

export type RecordSet = Schemas["RecordSet"];

/** The URL segment of an entity, which is also its key in a `RecordSet`. */
export type EntityName = keyof RecordSet;

export type BaseRecord = { id: string; revision: number };

export type EntityRecord<E extends EntityName> = NonNullable<RecordSet[E]>[number] & BaseRecord;

export type JsonBody<Path, Method extends string> = Path extends keyof paths
  ? paths[Path] extends Record<
      Method,
      { requestBody: { content: { "application/json": infer B } } }
    >
    ? B
    : never
  : never;

export type CreatePayload<E extends EntityName> = JsonBody<`/${E}`, "post">;

export type UpdatePayload<E extends EntityName> = JsonBody<
  Extract<keyof paths, `/${E}/{${string}}`> extends infer Path
    ? Exclude<Path, `/${E}/${string}/${string}`>
    : never,
  "patch"
>;

export type Page<T> = { items: T[]; nextCursor: string | null };

export type Company = EntityRecord<"companies">;
export type Client = EntityRecord<"clients">;
export type Product = EntityRecord<"products">;
export type Member = EntityRecord<"members">;
export type Attendance = EntityRecord<"attendance">;
export type Visit = EntityRecord<"visits">;
export type Schedule = EntityRecord<"schedules">;
export type Audit = EntityRecord<"audits">;
export type AuditLine = Schemas["AuditLine"];
export type AuditTemplate = EntityRecord<"audit-templates">;
export type Expense = EntityRecord<"expenses">;
export type FieldReport = EntityRecord<"field-reports">;
export type Order = EntityRecord<"orders">;
export type OrderLine = Schemas["OrderLine"];
export type StockCount = EntityRecord<"stock-counts">;
export type StockLevel = Schemas["StockLevel"];
export type Supplier = EntityRecord<"suppliers">;
export type Payment = EntityRecord<"payments">;
export type Target = EntityRecord<"targets">;
export type MonthResult = Schemas["MonthResult"];
export type AttentionGroup = Schemas["AttentionGroup"];
export type AttentionItem = Schemas["AttentionItem"];
export type TimelineEntry = Schemas["Timeline"]["entries"][number];
export type Task = EntityRecord<"tasks">;
export type Notification = EntityRecord<"notifications">;
export type Invitation = EntityRecord<"invitations">;
export type DeletionRequest = EntityRecord<"deletion-requests">;
export type Territory = EntityRecord<"territories">;

export type ReportSummary = Schemas["ReportSummary"];
export type ReportFigures = Schemas["ReportFigures"];
