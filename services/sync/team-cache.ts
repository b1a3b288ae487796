import { type InfiniteData, QueryClient, type QueryKey } from "@tanstack/react-query";
import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";

import type { Adapters } from "@/adapters/types";
import { listKeys } from "@/services/storage/storage-keys";
import { isCurrentVersion } from "@/services/sync/record-store";
import type { BaseRecord, EntityName, EntityRecord, Page } from "@/types/entities";
import { coalesceCalls } from "@/utils/coalesce-calls";
import { DAY_MS } from "@/utils/company-time";

const CACHE_MAX_AGE_MS = 7 * DAY_MS;

type CachedList = InfiniteData<Page<BaseRecord>>;

export function getListKey(entity: EntityName, filters?: unknown): QueryKey {
  return filters === undefined ? [entity, "list"] : [entity, "list", filters];
}

export function getDetailKey(entity: EntityName, id: string): QueryKey {
  return [entity, "detail", id];
}

/**
 * The server data that is not in the record store: team-wide lists and figures. A query is fetched
 * again when an entity changes that is the first element of its key or is in its `meta.entities`.
 */
export class TeamCache {
  readonly queryClient: QueryClient;

  private readonly changedEntities = new Set<string>();

  constructor({ storage, crashReporter }: Adapters, memberPrefix: string) {
    const persister = experimental_createQueryPersister({
      prefix: `${memberPrefix}queries/`,
      maxAge: CACHE_MAX_AGE_MS,
      storage: {
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(crashReporter.reportError),
        removeItem: (key) => storage.multiRemove([key]),
        entries: async () => {
          const keys = await listKeys(storage, `${memberPrefix}queries/`);
          return (await storage.multiGet(keys)).map(([key, value]) => [key, value ?? ""]);
        },
      },
    });
    this.queryClient = new QueryClient({
      defaultOptions: {
        queries: {
          persister: persister.persisterFn,
          networkMode: "always",
          refetchOnReconnect: true,
          retry: false,
        },
        mutations: { networkMode: "always" },
      },
    });
    persister.persisterGc().catch(crashReporter.reportError);
  }

  invalidate(entities: readonly string[]): Promise<void> {
    entities.forEach((entity) => this.changedEntities.add(entity));
    return this.refetchChanged();
  }

  /** Shows the result of a write in every cached list of `entity`. Each list applies its filter. */
  async storeRecords(
    entity: EntityName,
    records: BaseRecord[],
    removedIds: string[],
  ): Promise<void> {
    const { queryClient } = this;
    await queryClient.cancelQueries({ queryKey: [entity] });
    for (const [queryKey, list] of queryClient.getQueriesData<CachedList>({
      queryKey: getListKey(entity),
    })) {
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      if (list)
        queryClient.setQueryData(queryKey, mergeRecords(list, records, removedIds), { updatedAt });
    }
    for (const record of records) {
      queryClient.setQueryData<BaseRecord>(getDetailKey(entity, record.id), (cached) =>
        isCurrentVersion(record, cached) ? record : cached,
      );
    }
  }

  /** Returns the highest cached revision of a record. */
  findRecord<E extends EntityName>(entity: E, id: string): EntityRecord<E> | undefined {
    const lists = this.queryClient.getQueriesData<CachedList>({ queryKey: getListKey(entity) });
    const versions = lists
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .concat(this.queryClient.getQueryData<BaseRecord>(getDetailKey(entity, id)) ?? [])
      .filter((record) => record.id === id);
    return versions.sort((a, b) => b.revision - a.revision)[0] as EntityRecord<E> | undefined;
  }

  private readonly refetchChanged = coalesceCalls(() => {
    const entities = new Set<unknown>(this.changedEntities);
    this.changedEntities.clear();
    return this.queryClient.invalidateQueries({
      predicate: ({ queryKey, meta }) =>
        [queryKey[0], ...((meta?.entities ?? []) as string[])].some((name) => entities.has(name)),
    });
  });
}

function mergeRecords(list: CachedList, records: BaseRecord[], removedIds: string[]): CachedList {
  const cachedRecords = new Map(list.pages.flatMap((page) => page.items.map((it) => [it.id, it])));
  const newRecords = records.filter((it) => isCurrentVersion(it, cachedRecords.get(it.id)));
  const replacedIds = new Set([...removedIds, ...newRecords.map(({ id }) => id)]);
  const pages = list.pages.map((page, index) => ({
    ...page,
    items: [
      ...(index === 0 ? newRecords : []),
      ...page.items.filter((it) => !replacedIds.has(it.id)),
    ],
  }));
  return { ...list, pages };
}
