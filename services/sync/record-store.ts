import type { StorageAdapters } from "@/services/storage/json-storage";
import { listKeys } from "@/services/storage/storage-keys";
import { StoredCollection } from "@/services/storage/stored-collection";
import type { BaseRecord, EntityName, EntityRecord, RecordSet } from "@/types/entities";

export function listRecordsByEntity(records: RecordSet): [EntityName, BaseRecord[]][] {
  return Object.entries(records).filter(([, list]) => list?.length) as [EntityName, BaseRecord[]][];
}

export function isCurrentVersion(record: BaseRecord, stored: BaseRecord | undefined): boolean {
  return !stored || record.revision >= stored.revision;
}

/** The last server state of the member's own scope. Each entity loads when it is first used. */
export class RecordStore {
  private readonly collections = new Map<EntityName, StoredCollection<BaseRecord>>();
  private readonly prefix: string;

  constructor(
    private readonly adapters: StorageAdapters,
    memberPrefix: string,
  ) {
    this.prefix = `${memberPrefix}records/`;
  }

  get hasLostRecords(): boolean {
    return [...this.collections.values()].some((collection) => collection.hasLostValues);
  }

  getCollection<E extends EntityName>(entity: E): StoredCollection<EntityRecord<E>> {
    const collection =
      this.collections.get(entity) ??
      new StoredCollection<BaseRecord>(this.adapters, `${this.prefix}${entity}/`, ({ id }) => id);
    this.collections.set(entity, collection);
    return collection as unknown as StoredCollection<EntityRecord<E>>;
  }

  /** Stores each record for which `shouldStore` is true, given the version that is stored now. */
  async put(
    records: RecordSet,
    shouldStore: (record: BaseRecord, stored: BaseRecord | undefined) => boolean,
  ): Promise<void> {
    for (const [entity, list] of listRecordsByEntity(records)) {
      await this.getCollection(entity).change((values) => ({
        put: list.filter((record) => shouldStore(record, values.get(record.id))) as never[],
      }));
    }
  }

  async remove(references: readonly { entity: string; id: string }[]): Promise<void> {
    for (const entity of new Set(references.map((reference) => reference.entity))) {
      const remove = references.filter((it) => it.entity === entity).map(({ id }) => id);
      await this.getCollection(entity as EntityName).change(() => ({ remove }));
    }
  }

  /** Ends a full download, which has also replaced the records of any corrupt chunk. */
  async removeAllExcept(keptIds: ReadonlySet<string>): Promise<void> {
    const keys = await listKeys(this.adapters.storage, this.prefix);
    for (const entity of new Set(keys.map((key) => key.slice(this.prefix.length).split("/")[0]))) {
      const collection = this.getCollection(entity as EntityName);
      await collection.change((values) => ({
        remove: [...values.keys()].filter((id) => !keptIds.has(id)),
      }));
      await collection.deleteCorruptChunks();
    }
  }
}
