import type { Adapters, Unsubscribe } from "@/adapters/types";
import { findDependentItems } from "@/services/outbox/dependencies";
import { findReferencedIds, isRefused, type OutboxItem } from "@/services/outbox/outbox-item";
import {
  createUploadContent,
  findUnusedUploads,
  listQueuedPhotoIds,
} from "@/services/outbox/upload-items";
import type { ServerClock } from "@/services/server-clock";
import { StoredCollection } from "@/services/storage/stored-collection";
import { findPhotoIds } from "@/utils/photo-url";

export type ItemContent = Omit<
  OutboxItem,
  "id" | "sequence" | "enteredAt" | "referencedIds" | "attempts" | "isFailed" | "lastError"
> & { enteredAt?: string };

type Adoption = { localId: string; serverId: string };

const NO_ATTEMPTS = { attempts: 0, isFailed: false, lastError: undefined };

function getStorageKey(item: OutboxItem): string {
  return String(item.sequence);
}

/** One member's durable list of unsent items, oldest first. */
export class OutboxQueue {
  items: readonly OutboxItem[] = [];

  private readonly collection: StoredCollection<OutboxItem>;
  private readonly adoptions: StoredCollection<Adoption>;

  constructor(
    private readonly adapters: Adapters,
    private readonly clock: ServerClock,
    prefix: string,
    private readonly isPhotoUnsent: (photoId: string) => boolean,
  ) {
    this.collection = new StoredCollection(adapters, `${prefix}outbox/`, getStorageKey);
    this.adoptions = new StoredCollection(adapters, `${prefix}adoptions/`, (a) => a.localId);
    this.collection.state.subscribe(({ values }) => {
      this.items = [...values.values()];
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.collection.load(), this.adoptions.load()]);
  }

  readonly subscribe = (listener: () => void): Unsubscribe =>
    this.collection.state.subscribe(listener);

  /** The time to stamp on a new entry. It is never earlier than that of an item still to be sent. */
  getEntryTime(): string {
    const now = new Date(this.clock.now()).toISOString();
    const lastEntryTime = this.items.findLast((item) => !isRefused(item))?.enteredAt ?? now;
    return lastEntryTime > now ? lastEntryTime : now;
  }

  /** Resolves when the item, and an upload for each unsent photo in its payload, is in storage. */
  append(content: ItemContent): Promise<void> {
    const enteredAt = content.enteredAt ?? this.getEntryTime();
    return this.collection.change(() => {
      const contents = [...this.listMissingUploads(content), content];
      return { put: this.createLastItems(contents, enteredAt) };
    });
  }

  /** Stores edited `items` under new idempotency keys, each with its position and entry time. */
  replace(items: readonly OutboxItem[]): Promise<void> {
    const edited = items.map((item) => this.createItem(item, item.sequence));
    return this.collection.change(() => {
      const uploadContents = edited.flatMap((item) => this.listMissingUploads(item));
      const uploads = this.createLastItems(uploadContents, this.getEntryTime());
      const kept = this.items.filter((item) => !edited.some((it) => it.sequence === item.sequence));
      const remove = findUnusedUploads([...kept, ...edited]).map(getStorageKey);
      return { put: [...uploads, ...edited], remove };
    });
  }

  recordAttempt(
    item: OutboxItem,
    outcome: Pick<OutboxItem, "isFailed" | "lastError">,
  ): Promise<void> {
    return this.collection.change(() => ({
      put: this.findCurrent(item).map((it) => ({ ...it, ...outcome, attempts: it.attempts + 1 })),
    }));
  }

  /** Queues again each failed item that passes `shouldRetry`. */
  retry(shouldRetry: (item: OutboxItem) => boolean): Promise<void> {
    return this.collection.change(() => ({
      put: this.items
        .filter((item) => item.isFailed && shouldRetry(item))
        .map((item) => ({ ...item, ...NO_ATTEMPTS })),
    }));
  }

  remove(item: OutboxItem): Promise<void> {
    return this.collection.change(() => ({ remove: this.findCurrent(item).map(getStorageKey) }));
  }

  /** Removes `item` and the items that refer to what it creates, newest first, then their uploads. */
  discard(item: OutboxItem): Promise<void> {
    return this.collection.change(() => {
      const discarded = this.findCurrent(item)
        .flatMap((root) => [root, ...findDependentItems(this.items, root)])
        .reverse();
      const uploads = findUnusedUploads(this.items.filter((it) => !discarded.includes(it)));
      return { remove: [...discarded, ...uploads].map(getStorageKey) };
    });
  }

  /** Makes the items after `item` refer to `serverId`, the record that the server used instead. */
  async adoptRecord(item: OutboxItem, serverId: string): Promise<void> {
    await this.adoptions.change(() => ({ put: [{ localId: item.recordId, serverId }] }));
    await this.collection.change(() => ({
      put: this.items
        .filter((later) => later.sequence > item.sequence)
        .map((later) => JSON.stringify(later))
        .filter((text) => text.includes(item.recordId))
        .map((text) => JSON.parse(text.replaceAll(item.recordId, serverId)) as OutboxItem),
    }));
  }

  /** Returns the id under which the server knows the record that this phone created as `id`. */
  resolveRecordId(id: string): string {
    return this.adoptions.values.get(id)?.serverId ?? id;
  }

  private findCurrent({ id }: OutboxItem): OutboxItem[] {
    return this.items.filter((item) => item.id === id);
  }

  private listMissingUploads(owner: ItemContent): ItemContent[] {
    const queuedIds = listQueuedPhotoIds(this.items);
    return findPhotoIds(owner.payload)
      .filter((id) => this.isPhotoUnsent(id) && !queuedIds.includes(id))
      .map((id) => createUploadContent(owner, id));
  }

  private createLastItems(contents: ItemContent[], enteredAt: string): OutboxItem[] {
    const firstSequence = (this.items.at(-1)?.sequence ?? 0) + 1;
    return contents.map((content, index) =>
      this.createItem({ ...content, enteredAt }, firstSequence + index),
    );
  }

  private createItem(content: ItemContent & { enteredAt: string }, sequence: number): OutboxItem {
    const referencedIds = findReferencedIds(content.path, content.payload);
    return { ...content, ...NO_ATTEMPTS, id: this.adapters.createUuid(), sequence, referencedIds };
  }
}
