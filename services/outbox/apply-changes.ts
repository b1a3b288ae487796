import type { Fields, RecordChange } from "@/services/outbox/outbox-item";
import type { BaseRecord } from "@/types/entities";

function getIdentity(element: unknown): unknown {
  return typeof element === "string" ? element : (element as { id: string }).id;
}

function applyUpdate<T extends BaseRecord>(record: T, change: RecordChange): T {
  const updated: Fields = { ...record, ...change.fields };
  for (const [field, elements] of Object.entries(change.appends ?? {})) {
    const existing = updated[field] as unknown[];
    const identities = new Set(existing.map(getIdentity));
    updated[field] = [...existing, ...elements.filter((e) => !identities.has(getIdentity(e)))];
  }
  return updated as T;
}

/** Returns the server's `records` with the pending `changes` applied in order. */
export function applyChanges<T extends BaseRecord>(
  records: ReadonlyMap<string, T>,
  changes: readonly RecordChange[],
): ReadonlyMap<string, T> {
  if (changes.length === 0) return records;
  const result = new Map(records);
  for (const change of changes) {
    const record = result.get(change.id);
    if (change.op === "create" && !record) result.set(change.id, change.fields as T);
    if (change.op === "update" && record) result.set(change.id, applyUpdate(record, change));
    if (change.op === "delete") result.delete(change.id);
  }
  return result;
}
