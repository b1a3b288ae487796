import type { ErrorDetails } from "@/services/api/errors";
import type { EntityName } from "@/types/entities";

export type Fields = Record<string, unknown>;

/** What an item does to one record on this phone until the server has answered. */
export type RecordChange = {
  entity: EntityName;
  id: string;
  op: "create" | "update" | "delete";
  fields?: Fields;
  /** Elements to add to list fields, such as comments. Merged by id, or by value for strings. */
  appends?: Record<string, unknown[]>;
  /** Names this record in a conflict notice, in place of the detail of the item's label. */
  detail?: string;
};

/** How the sync screen presents an item, in the user's words. */
export type ItemLabel = {
  title: string;
  detail?: string;
  /** The form in which a refused record can be corrected. */
  correctionRoute?: string;
};

/**
 * `network`: the API never answered, so the item is queued again when it next does.
 * `server`: the API answered 500 at least once. `refused`: the API answered 4xx.
 */
export type FailureKind = "network" | "server" | "refused";

export type OutboxItem = {
  /** The idempotency key. */
  id: string;
  sequence: number;
  entity: EntityName;
  recordId: string;
  op: "create" | "update" | "delete" | "action" | "upload";
  path: string;
  payload?: unknown;
  enteredAt: string;
  baseRevision?: number;
  changes: RecordChange[];
  /** Ids of other records whose earlier items must be sent first. */
  dependsOn: string[];
  /** Every UUID in the path and payload. An earlier item that creates one is sent first. */
  referencedIds: string[];
  /** Fields whose value, when the server keeps another, is reported to the user. */
  watchedFields: string[];
  label: ItemLabel;
  attempts: number;
  isFailed: boolean;
  lastError?: ErrorDetails & { kind: FailureKind };
};

const LOCKED_RECORD_CODES = ["expense_locked", "expense_not_draft", "order_locked"];
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function findReferencedIds(path: string, payload: unknown): string[] {
  return [...new Set(JSON.stringify([path, payload]).match(UUID_PATTERN))];
}

export function isRefused(item: OutboxItem): boolean {
  return item.isFailed && item.lastError?.kind === "refused";
}

/** The server has locked the record, so no correction can succeed. */
export function isRefusedAsLocked(item: OutboxItem): boolean {
  return isRefused(item) && LOCKED_RECORD_CODES.some((code) => code === item.lastError?.code);
}

export function isCorrectable(item: OutboxItem): boolean {
  return isRefused(item) && !isRefusedAsLocked(item);
}

/** Counts records, so several changes to one record count once. */
export function countRecords(items: readonly OutboxItem[]): number {
  return new Set(items.map((item) => item.recordId)).size;
}
