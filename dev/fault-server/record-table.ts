export type StoredRecord = { id: string; revision: number } & Record<string, unknown>;

type Change = { entity: string; id: string; revision: number; record: StoredRecord | null };

const SYNC_PAGE_SIZE = 100;

/** The fault server's records, with the revision counter and the delta sync over them. */
export class RecordTable {
  /** Raising it makes every phone download everything again. */
  scopeVersion = 1;

  private revision = 0;
  private readonly changes = new Map<string, Change>();

  get(entity: string, id: string): StoredRecord | undefined {
    return this.changes.get(`${entity}/${id}`)?.record ?? undefined;
  }

  list(entity: string): StoredRecord[] {
    return [...this.changes.values()].flatMap((change) =>
      change.entity === entity && change.record ? [change.record] : [],
    );
  }

  /** Creates the record or merges `fields` into it, under the next revision. */
  put(entity: string, fields: { id: string } & Record<string, unknown>): StoredRecord {
    const { id } = fields;
    const record = { ...this.get(entity, id), ...fields, revision: ++this.revision };
    this.changes.set(`${entity}/${id}`, { entity, id, revision: record.revision, record });
    return record;
  }

  remove(entity: string, id: string): void {
    this.changes.set(`${entity}/${id}`, { entity, id, revision: ++this.revision, record: null });
  }

  /** Like the real sync, a page leaves out the records that another member owns. */
  getSyncPage(cursor: string | null, memberId: string | undefined): object {
    const [version, revision = 0] = cursor?.split(":").map(Number) ?? [];
    const isReset = version !== this.scopeVersion;
    const pending = [...this.changes.values()]
      .filter((change) => (isReset ? change.record : change.revision > revision))
      .sort((a, b) => a.revision - b.revision);
    const page = pending.slice(0, SYNC_PAGE_SIZE);
    const hasMore = pending.length > page.length;
    const records: Record<string, StoredRecord[]> = {};
    const removed: { entity: string; id: string }[] = [];
    for (const { entity, id, record } of page) {
      const ownerId = record?.assigneeId ?? record?.memberId ?? memberId;
      if (record && ownerId === memberId) (records[entity] ??= []).push(record);
      else removed.push({ entity, id });
    }
    const lastRevision = hasMore ? page.at(-1)?.revision : this.revision;
    return { records, removed, cursor: `${this.scopeVersion}:${lastRevision}`, hasMore, isReset };
  }
}
