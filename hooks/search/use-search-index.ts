import { useDeferredValue } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import type { Workspace } from "@/services/workspace";
import type { EntityName, EntityRecord } from "@/types/entities";
import { createSearchIndex, type GetSearchFields, type SearchIndex } from "@/utils/search-index";

const EMPTY: readonly never[] = [];

type CacheEntry<Item> = { records: readonly Item[]; index: SearchIndex<Item> };

/** The latest index of each entity, shared by every screen and sheet of a workspace. */
const caches = new WeakMap<Workspace, Map<EntityName, CacheEntry<unknown>>>();

function getSearchIndex<Item>(
  workspace: Workspace,
  entity: EntityName,
  records: readonly Item[],
  getFields: GetSearchFields<Item>,
): SearchIndex<Item> {
  if (records.length === 0) return EMPTY;
  const cache = caches.get(workspace) ?? new Map<EntityName, CacheEntry<unknown>>();
  const previous = cache.get(entity) as CacheEntry<Item> | undefined;
  if (previous?.records === records) return previous.index;
  const index = createSearchIndex(records, getFields, previous?.index);
  caches.set(workspace, cache.set(entity, { records, index }));
  return index;
}

/** Indexes the stored records of `entity`. Each entity must always use the same `getFields`. */
export function useSearchIndex<E extends EntityName>(
  entity: E,
  getFields: GetSearchFields<EntityRecord<E>>,
): ReadState & { index: SearchIndex<EntityRecord<E>> } {
  const workspace = useWorkspace();
  const { records, isLoading, error, refresh } = useRecords(entity);
  // Deferring lets a screen draw its first frame, or a confirmation, before the index is built.
  const indexedRecords = useDeferredValue(records, EMPTY);
  const isIndexing = indexedRecords.length === 0 && records.length > 0;
  const index = getSearchIndex(workspace, entity, indexedRecords, getFields);
  return { index, isLoading: isLoading || isIndexing, error, refresh };
}
