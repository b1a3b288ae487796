/** New values start another chunk past this length. */
const FULL_CHUNK_LENGTH = 100_000;
/** Android cannot read a value over 2 MB, and a character takes up to 3 bytes. */
const MAX_CHUNK_LENGTH = 600_000;

/** `length` is that of the chunk's JSON text. */
type Chunk<T> = { values: Map<string, T>; length: number };

export type CollectionChange<T> = { put?: readonly T[]; remove?: readonly string[] };

function measureJson(value: unknown): number {
  return JSON.stringify(value).length;
}

/**
 * Decides which chunk holds each value of a collection. A value stays in its chunk, unless its
 * growth would pass `MAX_CHUNK_LENGTH`. It is then written to a later chunk, whose copy wins.
 */
export class ChunkTable<T> {
  private readonly chunks = new Map<number, Chunk<T>>();
  private readonly indexByKey = new Map<string, number>();
  /** The chunks whose stored text still has the old copy of a moved value. */
  private readonly staleIndexes = new Set<number>();

  constructor(private readonly getKey: (value: T) => string) {}

  /** Returns the new values of each chunk that `change` alters, in the order to write them. */
  computeChangedChunks(change: CollectionChange<T>): Map<number, Map<string, T>> {
    const { put = [], remove = [] } = change;
    const changedChunks = new Map<number, Map<string, T>>();
    const editChunk = (index: number): Map<string, T> => {
      const values = changedChunks.get(index) ?? new Map(this.chunks.get(index)?.values);
      changedChunks.set(index, values);
      return values;
    };
    // An old copy would bring its value back after a removal.
    if (remove.length > 0) this.staleIndexes.forEach(editChunk);
    for (const { key, value, index } of this.assignChunks(put)) editChunk(index).set(key, value);
    for (const key of remove) {
      const index = this.indexByKey.get(key);
      if (index !== undefined) editChunk(index).delete(key);
    }
    return changedChunks;
  }

  /** Records that storage holds `chunk` at `index`, and applies the difference to `values`. */
  commitChunk(index: number, chunk: Chunk<T>, values: Map<string, T>): void {
    this.chunks.get(index)?.values.forEach((_value, key) => {
      if (chunk.values.has(key)) return;
      values.delete(key);
      this.indexByKey.delete(key);
    });
    this.chunks.set(index, chunk);
    this.staleIndexes.delete(index);
    chunk.values.forEach((value, key) => {
      const otherIndex = this.indexByKey.get(key) ?? index;
      if (otherIndex !== index) this.dropOldCopy(key, Math.min(index, otherIndex));
      if (otherIndex > index) return;
      values.set(key, value);
      this.indexByKey.set(key, index);
    });
  }

  private assignChunks(put: readonly T[]): { key: string; value: T; index: number }[] {
    const newLengths = new Map<number, number>();
    const getLength = (index: number): number =>
      newLengths.get(index) ?? this.chunks.get(index)?.length ?? 0;
    let lastIndex = Math.max(0, ...this.chunks.keys());

    return [...new Map(put.map((value) => [this.getKey(value), value]))].map(([key, value]) => {
      const length = measureJson(value);
      const index = this.indexByKey.get(key);
      if (index !== undefined) {
        const growth = length - measureJson(this.chunks.get(index)!.values.get(key));
        if (growth <= 0 || getLength(index) + growth <= MAX_CHUNK_LENGTH) {
          newLengths.set(index, getLength(index) + growth);
          return { key, value, index };
        }
      }
      if (index === lastIndex || getLength(lastIndex) >= FULL_CHUNK_LENGTH) lastIndex += 1;
      newLengths.set(lastIndex, getLength(lastIndex) + length);
      return { key, value, index: lastIndex };
    });
  }

  private dropOldCopy(key: string, index: number): void {
    this.chunks.get(index)!.values.delete(key);
    this.staleIndexes.add(index);
  }
}
