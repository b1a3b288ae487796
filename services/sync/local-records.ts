import { shallow } from "zustand/shallow";

import type { Unsubscribe } from "@/adapters/types";
import { applyChanges } from "@/services/outbox/apply-changes";
import {
  isRefusedAsLocked,
  type OutboxItem,
  type RecordChange,
} from "@/services/outbox/outbox-item";
import type { OutboxQueue } from "@/services/outbox/outbox-queue";
import type { RecordStore } from "@/services/sync/record-store";
import type { BaseRecord, EntityName, EntityRecord } from "@/types/entities";

export type RecordSnapshot<T> = {
  records: readonly T[];
  recordsById: ReadonlyMap<string, T>;
  /** False until the entity has been read from storage. */
  isLoaded: boolean;
};

type CacheEntry = { inputs: unknown[]; snapshot: RecordSnapshot<BaseRecord> };

const NO_CHANGES: readonly RecordChange[] = [];

/** Leaves out the changes to a locked record, which shows the server's values. */
function listShownItems(items: readonly OutboxItem[]): OutboxItem[] {
  const lockedIds = new Set(items.filter(isRefusedAsLocked).map((item) => item.recordId));
  return items.filter((item) => !lockedIds.has(item.recordId));
}

/** What screens read: the record store with the outbox applied on top. */
export class LocalRecords {
  private readonly cache = new Map<EntityName, CacheEntry>();
  private changesByEntity = new Map<EntityName, readonly RecordChange[]>();
  private indexedItems: readonly OutboxItem[] = [];

  constructor(
    private readonly store: RecordStore,
    private readonly queue: OutboxQueue,
  ) {}

  load(entity: EntityName): Promise<void> {
    return this.store.getCollection(entity).load();
  }

  subscribe(entity: EntityName, listener: () => void): Unsubscribe {
    const unsubscribes = [
      this.store.getCollection(entity).state.subscribe(listener),
      this.queue.subscribe(listener),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns the same object until the entity's records or pending changes differ. */
  getSnapshot<E extends EntityName>(entity: E): RecordSnapshot<EntityRecord<E>> {
    const { values, isLoaded } = this.store.getCollection(entity).state.getState();
    const changes = this.getChanges(entity);
    let entry = this.cache.get(entity);
    if (!entry || !shallow(entry.inputs, [values, changes])) {
      const recordsById = applyChanges<BaseRecord>(values, changes);
      const snapshot = { records: [...recordsById.values()], recordsById, isLoaded };
      entry = { inputs: [values, changes], snapshot };
      this.cache.set(entity, entry);
    }
    return entry.snapshot as RecordSnapshot<EntityRecord<E>>;
  }

  /** Returns the same array until the entity's pending changes differ. */
  getChanges(entity: EntityName): readonly RecordChange[] {
    if (this.indexedItems !== this.queue.items) this.indexChanges();
    return this.changesByEntity.get(entity) ?? NO_CHANGES;
  }

  private indexChanges(): void {
    const index = new Map<EntityName, RecordChange[]>();
    for (const { changes } of listShownItems(this.queue.items)) {
      for (const change of changes) {
        const list = index.get(change.entity);
        if (list) list.push(change);
        else index.set(change.entity, [change]);
      }
    }
    const previous = this.changesByEntity;
    this.changesByEntity = new Map(index);
    for (const [entity, changes] of index) {
      const old = previous.get(entity);
      const isSame = old?.length === changes.length && old.every((it, i) => it === changes[i]);
      if (isSame) this.changesByEntity.set(entity, old);
    }
    this.indexedItems = this.queue.items;
  }
}
