import { createStore } from "zustand/vanilla";

import type { Transport } from "@/services/api/transport";
import type { ServerClock } from "@/services/server-clock";
import { readJson, type StorageAdapters, writeJson } from "@/services/storage/json-storage";
import {
  isCurrentVersion,
  listRecordsByEntity,
  type RecordStore,
} from "@/services/sync/record-store";
import type { BaseRecord, RecordSet, Schemas } from "@/types/entities";
import { coalesceCalls } from "@/utils/coalesce-calls";

type Checkpoint = { cursor: string; syncedAt: number };

type DownloadState = {
  /** When the store last matched the server. Null until the first full download has ended. */
  syncedAt: number | null;
  /** Why the last download failed, or null. */
  error: unknown;
};

/** A full download in progress. Its cursor is stored only at its end, so a restart repeats it. */
type FullDownload = { receivedIds: Set<string> };

type DownloaderOptions = {
  adapters: StorageAdapters;
  clock: ServerClock;
  transport: Transport;
  store: RecordStore;
  memberPrefix: string;
};

/** Pages `GET /sync` into the record store. */
export class Downloader {
  readonly state = createStore<DownloadState>(() => ({ syncedAt: null, error: null }));

  private cursor: string | null = null;
  private fullDownload: FullDownload | null = null;
  /** Records that the outbox stored since the current full download was requested. */
  private acknowledgedIds = new Set<string>();
  private isStopped = false;
  private readonly checkpointKey: string;

  constructor(private readonly options: DownloaderOptions) {
    this.checkpointKey = `${options.memberPrefix}sync-checkpoint`;
  }

  async load(): Promise<void> {
    const checkpoint = await readJson<Checkpoint>(this.options.adapters, this.checkpointKey);
    this.cursor = checkpoint?.cursor ?? null;
    this.state.setState({ syncedAt: checkpoint?.syncedAt ?? null });
  }

  /** Downloads every change since the cursor. Never rejects: a failure is kept in `state`. */
  readonly pull = coalesceCalls(async () => {
    try {
      let hasMore = true;
      while (hasMore && !this.isStopped) hasMore = await this.pullPage();
    } catch (error) {
      this.state.setState({ error });
    }
  });

  /** Protects `records`, which the server returned for a write, from an older page in flight. */
  markAcknowledged(records: RecordSet): void {
    for (const [, list] of listRecordsByEntity(records)) {
      list.forEach(({ id }) => this.acknowledgedIds.add(id));
    }
  }

  stop(): void {
    this.isStopped = true;
  }

  private async pullPage(): Promise<boolean> {
    const { adapters, clock, store, transport } = this.options;
    if (!this.fullDownload) {
      this.acknowledgedIds = new Set();
      if (store.hasLostRecords) this.cursor = null;
    }
    const query = this.cursor ? `?cursor=${encodeURIComponent(this.cursor)}` : "";
    const text = await transport({ method: "GET", path: `/sync${query}` });
    if (this.isStopped) return false;
    const page = JSON.parse(text) as Schemas["SyncPage"];

    if (page.isReset) this.fullDownload = { receivedIds: new Set() };
    await store.put(page.records, (record, stored) => this.shouldStore(record, stored));
    await store.remove(page.removed);
    if (this.fullDownload && !page.hasMore) {
      await store.removeAllExcept(
        new Set([...this.fullDownload.receivedIds, ...this.acknowledgedIds]),
      );
      this.fullDownload = null;
    }
    this.cursor = page.cursor;
    if (page.hasMore) return true;

    const checkpoint: Checkpoint = { cursor: page.cursor, syncedAt: clock.now() };
    await writeJson(adapters, this.checkpointKey, checkpoint);
    this.state.setState({ syncedAt: checkpoint.syncedAt, error: null });
    return false;
  }

  /** A full download also replaces higher revisions, since a restored backup lowers them. */
  private shouldStore(record: BaseRecord, stored: BaseRecord | undefined): boolean {
    this.fullDownload?.receivedIds.add(record.id);
    if (this.fullDownload && !this.acknowledgedIds.has(record.id)) return true;
    return isCurrentVersion(record, stored);
  }
}
