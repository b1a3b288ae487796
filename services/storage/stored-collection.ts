import { createStore } from "zustand/vanilla";

import { ChunkTable, type CollectionChange } from "@/services/storage/chunk-table";
import {
  isCorruptKey,
  parseStoredJson,
  removeKeys,
  type StorageAdapters,
  writeText,
} from "@/services/storage/json-storage";
import { listKeys } from "@/services/storage/storage-keys";
import { createSerialQueue } from "@/utils/serial-queue";

type CollectionState<T> = { values: ReadonlyMap<string, T>; isLoaded: boolean };

/**
 * A keyed collection in insertion order, held in memory and stored in chunks. A change to one value
 * takes effect with one atomic write. `state` changes only after storage has.
 */
export class StoredCollection<T> {
  readonly state = createStore<CollectionState<T>>(() => ({ values: new Map(), isLoaded: false }));
  /** True after loading when a chunk could not be parsed, now or in an earlier run. */
  hasLostValues = false;

  private table: ChunkTable<T>;
  private readonly runExclusive = createSerialQueue();

  constructor(
    private readonly adapters: StorageAdapters,
    private readonly prefix: string,
    private readonly getKey: (value: T) => string,
  ) {
    this.table = new ChunkTable(getKey);
  }

  get values(): ReadonlyMap<string, T> {
    return this.state.getState().values;
  }

  load(): Promise<void> {
    return this.change(() => ({}));
  }

  /** Stores what `computeChange` returns. It is called after all earlier changes have settled. */
  change(computeChange: (values: ReadonlyMap<string, T>) => CollectionChange<T>): Promise<void> {
    return this.runExclusive(async () => {
      if (!this.state.getState().isLoaded) await this.readChunks();
      await this.writeChunks(this.table.computeChangedChunks(computeChange(this.values)));
    });
  }

  /** Call it once the lost values have been stored again. */
  async deleteCorruptChunks(): Promise<void> {
    if (!this.hasLostValues) return;
    const keys = await listKeys(this.adapters.storage, this.prefix);
    await removeKeys(this.adapters, keys.filter(isCorruptKey));
    this.hasLostValues = false;
  }

  private async readChunks(): Promise<void> {
    const keys = await listKeys(this.adapters.storage, this.prefix);
    this.hasLostValues = keys.some(isCorruptKey);
    const indexes = keys
      .map((key) => Number(key.slice(this.prefix.length)))
      .filter(Number.isInteger);
    const texts = new Map(
      await this.adapters.storage.multiGet(indexes.map((index) => this.prefix + index)),
    );
    const table = new ChunkTable(this.getKey);
    const values = new Map<string, T>();
    for (const index of indexes.sort((first, second) => first - second)) {
      const text = texts.get(this.prefix + index);
      if (typeof text !== "string") throw new Error(`Storage returned no value for chunk ${index}`);
      const chunkValues = await parseStoredJson<T[]>(this.adapters, this.prefix + index, text);
      if (!chunkValues) this.hasLostValues = true;
      const chunk = { values: new Map<string, T>(), length: text.length };
      for (const value of chunkValues ?? []) chunk.values.set(this.getKey(value), value);
      table.commitChunk(index, chunk, values);
    }
    this.table = table;
    this.state.setState({ values, isLoaded: true });
  }

  private async writeChunks(changedChunks: Map<number, Map<string, T>>): Promise<void> {
    // Stays undefined when no write succeeds, because a listener may react with another write.
    let values: Map<string, T> | undefined;
    try {
      for (const [index, chunkValues] of changedChunks) {
        const text = JSON.stringify([...chunkValues.values()]);
        if (chunkValues.size > 0) await writeText(this.adapters, this.prefix + index, text);
        else await removeKeys(this.adapters, [this.prefix + index]);
        values ??= new Map(this.values);
        this.table.commitChunk(index, { values: chunkValues, length: text.length }, values);
      }
    } finally {
      if (values) this.state.setState({ values });
    }
  }
}
