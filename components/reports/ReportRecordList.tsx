import type { ReactElement, ReactNode } from "react";

import { AuditRow } from "@/components/audits/AuditRow";
import { ExpenseRow } from "@/components/expenses/ExpenseRow";
import { OrderRow } from "@/components/orders/OrderRow";
import { PaymentRow } from "@/components/payments/PaymentRow";
import { TaskRow } from "@/components/tasks/TaskRow";
import { DataList } from "@/components/ui";
import { useListState } from "@/hooks/records/use-list-state";
import {
  useReportRecords,
  type ReportRecord,
  type ReportRecordQuery,
} from "@/hooks/reports/use-report-records";
import { useCompanyTime, useFormatters, useNow, useToday } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";
import { formatDateRange } from "@/utils/report-text";

import { TeamSessionRow } from "./TeamSessionRow";
import { TeamVisitRow } from "./TeamVisitRow";

export const NO_RECORDS = {
  icon: "text-box-search-outline",
  tone: "neutral",
  title: "No records in this period",
  message: "Go back to choose other dates or filters.",
} as const;

interface ReportRecordListProps {
  kind: Schemas["RecordKind"];
  query: ReportRecordQuery;
  header?: ReactNode;
}

/** The records behind a figure, by day. Each row opens its record. */
export function ReportRecordList({ kind, query, header }: ReportRecordListProps): ReactElement {
  const listState = useListState(useReportRecords(kind, query));
  const formatters = useFormatters();
  const companyTime = useCompanyTime();
  const nowMs = useNow();
  const today = useToday();

  function getDate({ entity, record }: ReportRecord): string {
    if (entity === "visits") return record.plannedDate;
    return entity === "tasks" ? companyTime.getDate(record.due) : record.date;
  }

  function renderRecord({ entity, record }: ReportRecord): ReactElement {
    switch (entity) {
      case "visits":
        return <TeamVisitRow visit={record} />;
      case "orders":
        return <OrderRow order={record} context="list" />;
      case "payments":
        return <PaymentRow payment={record} showsOwner />;
      case "audits":
        return <AuditRow audit={record} />;
      case "attendance":
        return <TeamSessionRow session={record} />;
      case "expenses":
        return <ExpenseRow expense={record} showsOwner />;
      case "tasks":
        return <TaskRow task={record} nowMs={nowMs} showsAssignee />;
    }
  }

  return (
    <DataList
      {...listState}
      errorTitle="Couldn't load the records"
      getKey={({ record }) => record.id}
      renderItem={renderRecord}
      getSectionTitle={(item) =>
        formatDateRange({ from: getDate(item), to: getDate(item) }, today, formatters)
      }
      header={header}
      empty={NO_RECORDS}
    />
  );
}
