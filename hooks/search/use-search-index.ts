import { useDeferredValue } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import type { EntityName, EntityRecord } from "@/types/entities";
import { createSearchIndex, type GetSearchFields, type SearchIndex } from "@/utils/search-index";

const NO_RECORDS: readonly never[] = [];

/** One index per snapshot of an entity's records, shared by every screen and sheet. */
const indexCache = new WeakMap<readonly unknown[], SearchIndex<unknown>>();

function getSearchIndex<Item>(
  records: readonly Item[],
  getFields: GetSearchFields<Item>,
): SearchIndex<Item> {
  const index = indexCache.get(records) ?? createSearchIndex(records, getFields);
  indexCache.set(records, index);
  return index as SearchIndex<Item>;
}

/** Indexes the stored records of `entity`. Each entity must always use the same `getFields`. */
export function useSearchIndex<E extends EntityName>(
  entity: E,
  getFields: GetSearchFields<EntityRecord<E>>,
): ReadState & { index: SearchIndex<EntityRecord<E>> } {
  const { records, isLoading, error, refresh } = useRecords(entity);
  // Deferring lets a screen draw its first frame, or a confirmation, before the index is built.
  const indexedRecords = useDeferredValue(records, NO_RECORDS);
  const isIndexing = indexedRecords.length === 0 && records.length > 0;
  const index = getSearchIndex(indexedRecords, getFields);
  return { index, isLoading: isLoading || isIndexing, error, refresh };
}
