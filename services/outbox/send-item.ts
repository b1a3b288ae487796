import { ApiError } from "@/services/api/errors";
import type { ApiRequest, Transport } from "@/services/api/transport";
import type { OutboxItem } from "@/services/outbox/outbox-item";
import type { BaseRecord, RecordSet } from "@/types/entities";

const METHODS = {
  create: "POST",
  update: "PATCH",
  delete: "DELETE",
  action: "POST",
  upload: "POST",
};

export type SendResult = {
  records: RecordSet;
  /** Differs from the item's `recordId` when the server used another record for the change. */
  recordId: string;
};

function createRequest(item: OutboxItem): ApiRequest {
  const headers: Record<string, string> = {
    "idempotency-key": item.id,
    "x-changed-at": item.enteredAt,
  };
  if (item.baseRevision !== undefined) headers["x-base-revision"] = String(item.baseRevision);
  return { method: METHODS[item.op], path: item.path, headers, body: JSON.stringify(item.payload) };
}

function parseRecord(item: OutboxItem, text: string): SendResult {
  const record = JSON.parse(text) as BaseRecord;
  return { records: { [item.entity]: [record] }, recordId: record.id };
}

/** Sends `item` and returns the records that the server now holds for it. */
export async function sendItem(transport: Transport, item: OutboxItem): Promise<SendResult> {
  const noRecords = { records: {}, recordId: item.recordId };
  try {
    const text = await transport(createRequest(item));
    if (item.op === "delete") return noRecords;
    if (item.op === "action") return { ...noRecords, records: JSON.parse(text) as RecordSet };
    return parseRecord(item, text);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (item.op === "delete" && error.code === "not_found") return noRecords;
    if (item.op !== "create" || error.code !== "attendance_already_open") throw error;
    const path = `/attendance/${error.fields.id}`;
    return parseRecord(item, await transport({ method: "GET", path }));
  }
}
