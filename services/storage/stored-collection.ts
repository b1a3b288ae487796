import { createStore } from "zustand/vanilla";

import { parseStoredJson, type StorageAdapters, writeText } from "@/services/storage/json-storage";
import { listKeys } from "@/services/storage/storage-keys";

/** New values start another chunk past this length. Android cannot read a value over 2 MB. */
const CHUNK_LENGTH = 100_000;

type Chunk<T> = { values: Map<string, T>; length: number };

type CollectionState<T> = { values: ReadonlyMap<string, T>; isLoaded: boolean };

export type CollectionChange<T> = { put?: readonly T[]; remove?: readonly string[] };

/**
 * A keyed collection in insertion order, held in memory and stored in chunks. A value stays in its
 * chunk, so a change to one value is one atomic write. `state` changes only after storage has.
 */
export class StoredCollection<T> {
  readonly state = createStore<CollectionState<T>>(() => ({ values: new Map(), isLoaded: false }));
  /** True when `load` found a chunk that it could not parse. */
  hasLostValues = false;

  private readonly chunks = new Map<number, Chunk<T>>();
  private readonly chunkIndexByKey = new Map<string, number>();
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly adapters: StorageAdapters,
    private readonly prefix: string,
    private readonly getKey: (value: T) => string,
  ) {}

  get values(): ReadonlyMap<string, T> {
    return this.state.getState().values;
  }

  load(): Promise<void> {
    return this.change(() => ({}));
  }

  /** Stores what `computeChange` returns. It is called after all earlier changes have settled. */
  change(computeChange: (values: ReadonlyMap<string, T>) => CollectionChange<T>): Promise<void> {
    const operation = this.lastOperation.then(async () => {
      if (!this.state.getState().isLoaded) await this.readChunks();
      await this.writeChunks(this.computeChangedChunks(computeChange(this.values)));
    });
    this.lastOperation = operation.catch(() => undefined);
    return operation;
  }

  private async readChunks(): Promise<void> {
    const keys = await listKeys(this.adapters.storage, this.prefix);
    const indexes = keys
      .map((key) => Number(key.slice(this.prefix.length)))
      .filter(Number.isInteger);
    const texts = new Map(
      await this.adapters.storage.multiGet(indexes.map((i) => this.prefix + i)),
    );
    const values = new Map<string, T>();
    for (const index of indexes.sort((a, b) => a - b)) {
      const text = texts.get(this.prefix + index);
      if (typeof text !== "string") throw new Error(`Storage returned no value for chunk ${index}`);
      const chunkValues = await parseStoredJson<T[]>(this.adapters, this.prefix + index, text);
      if (!chunkValues) this.hasLostValues = true;
      const chunk: Chunk<T> = { values: new Map(), length: text.length };
      for (const value of chunkValues ?? []) chunk.values.set(this.getKey(value), value);
      this.commitChunk(index, chunk, values);
    }
    this.state.setState({ values, isLoaded: true });
  }

  private computeChangedChunks(change: CollectionChange<T>): Map<number, Map<string, T>> {
    const changedChunks = new Map<number, Map<string, T>>();
    const editChunk = (index: number): Map<string, T> => {
      const values = changedChunks.get(index) ?? new Map(this.chunks.get(index)?.values);
      changedChunks.set(index, values);
      return values;
    };
    let lastIndex = Math.max(0, ...this.chunks.keys());
    let lastLength = this.chunks.get(lastIndex)?.length ?? 0;
    const valuesByKey = new Map(change.put?.map((value) => [this.getKey(value), value]));
    for (const [key, value] of valuesByKey) {
      const index = this.chunkIndexByKey.get(key);
      if (index === undefined) {
        if (lastLength >= CHUNK_LENGTH) [lastIndex, lastLength] = [lastIndex + 1, 0];
        lastLength += JSON.stringify(value).length;
      }
      editChunk(index ?? lastIndex).set(key, value);
    }
    for (const key of change.remove ?? []) {
      const index = this.chunkIndexByKey.get(key);
      if (index !== undefined) editChunk(index).delete(key);
    }
    return changedChunks;
  }

  private async writeChunks(changedChunks: Map<number, Map<string, T>>): Promise<void> {
    if (changedChunks.size === 0) return;
    const values = new Map(this.values);
    try {
      for (const [index, chunkValues] of changedChunks) {
        const text = JSON.stringify([...chunkValues.values()]);
        if (chunkValues.size > 0) await writeText(this.adapters, this.prefix + index, text);
        else await this.adapters.storage.multiRemove([this.prefix + index]);
        this.commitChunk(index, { values: chunkValues, length: text.length }, values);
      }
    } finally {
      this.state.setState({ values });
    }
  }

  private commitChunk(index: number, chunk: Chunk<T>, values: Map<string, T>): void {
    this.chunks.get(index)?.values.forEach((_value, key) => {
      if (chunk.values.has(key)) return;
      values.delete(key);
      this.chunkIndexByKey.delete(key);
    });
    chunk.values.forEach((value, key) => {
      values.set(key, value);
      this.chunkIndexByKey.set(key, index);
    });
    this.chunks.set(index, chunk);
  }
}
