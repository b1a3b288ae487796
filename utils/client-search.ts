import type { Client } from "@/types/entities";

import type { Pin } from "./clustering";
import { type Coordinates, toCoordinates } from "./distance";
import type { SearchIndex } from "./search-index";

export type PinnedClient = Client & Pin;

export interface ClientFilters {
  type: Client["type"] | "all";
  /** A territory's id, "all", or "none" for the clients with no territory. */
  territory: string;
  status: "active" | "archived";
}

export const DEFAULT_CLIENT_FILTERS: ClientFilters = {
  type: "all",
  territory: "all",
  status: "active",
};

/** Exceeds every squared distance in degrees. Infinity would make a difference NaN. */
const UNPINNED_SORT_KEY = 1e6;

export function getClientSearchFields(client: Client): (string | null)[] {
  return [client.name, client.address, client.code, client.contactName, client.phone];
}

export function hasPin(client: Client): client is PinnedClient {
  return client.lat !== null && client.lng !== null;
}

export function getPin(client: Client): Coordinates | null {
  return toCoordinates(client.lat, client.lng);
}

export function filterClients(
  index: SearchIndex<Client>,
  { type, territory, status }: ClientFilters,
): SearchIndex<Client> {
  return index.filter(
    ({ item }) =>
      item.archived === (status === "archived") &&
      (type === "all" || item.type === type) &&
      (territory === "all" || (item.territoryId ?? "none") === territory),
  );
}

/** Clients with no pin come last. A flat projection is used, since only the order matters. */
export function sortByDistance(
  index: SearchIndex<Client>,
  origin: Coordinates,
): SearchIndex<Client> {
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);
  return index
    .map((entry) => {
      const { lat, lng } = entry.item;
      if (lat === null || lng === null) return { entry, sortKey: UNPINNED_SORT_KEY };
      const north = lat - origin.lat;
      const east = (((lng - origin.lng + 540) % 360) - 180) * lngScale;
      return { entry, sortKey: north * north + east * east };
    })
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ entry }) => entry);
}
