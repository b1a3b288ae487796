import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { SpreadsheetMenu } from "@/components/import/SpreadsheetMenu";
import { LocationSheet } from "@/components/location/LocationSheet";
import {
  ChipRow,
  FilterChip,
  FloatingButton,
  IconButton,
  SearchField,
  StackScreen,
  TabScreen,
} from "@/components/ui";
import { useClientOrder } from "@/hooks/clients/use-client-order";
import { useClientSearch } from "@/hooks/clients/use-client-search";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import { DEFAULT_CLIENT_FILTERS } from "@/utils/client-search";

import { ClientFilterChips } from "./ClientFilterChips";
import { ClientList } from "./ClientList";
import { ClientMap } from "./ClientMap";

/** The Clients screen: a tab for reps, and a stack screen for managers and admins. */
export function ClientDirectory({ isTab = false }: { isTab?: boolean }): ReactElement {
  const { isAvailable: hasMap } = useAdapters().map;
  const { formatQuantity } = useFormatters();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState(DEFAULT_CLIENT_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  const { position, origin, toggleOrder, locationRequest } = useClientOrder();
  const search = useClientSearch({ query, filters, origin });
  const isArchivedShown = filters.status === "archived";
  const count = search.clients.length;
  const countText =
    search.totalCount > 0
      ? formatQuantity(count, isArchivedShown ? "archived client" : "client")
      : undefined;

  function clearFilters(): void {
    setQuery("");
    setFilters(DEFAULT_CLIENT_FILTERS);
  }

  const toolbar = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search clients" />
      <ChipRow>
        {!isMapShown && (
          <FilterChip
            label="Nearest"
            icon="near-me"
            isSelected={origin !== null}
            onPress={toggleOrder}
          />
        )}
        <ClientFilterChips filters={filters} onChange={setFilters} />
        <FilterChip
          label="Archived"
          isSelected={isArchivedShown}
          onPress={() =>
            setFilters({ ...filters, status: isArchivedShown ? "active" : "archived" })
          }
        />
      </ChipRow>
    </>
  );
  const content = (
    <>
      {isMapShown && count > 0 ? (
        <ClientMap
          clients={search.clients}
          position={position}
          searchKey={JSON.stringify([query, filters])}
        />
      ) : (
        <ClientList
          search={search}
          query={query}
          filters={filters}
          origin={origin}
          onClearFilters={clearFilters}
        />
      )}
      <LocationSheet request={locationRequest} reason="Sorting by distance needs your position." />
    </>
  );
  const screenProps = {
    title: "Clients",
    isScrollable: false,
    children: content,
    toolbar: search.isLoading || search.totalCount > 0 ? toolbar : null,
    actions: (
      <>
        <SpreadsheetMenu kind="clients" hasRecords={search.totalCount > 0} />
        {hasMap && search.totalCount > 0 && (
          <IconButton
            icon={isMapShown ? "format-list-bulleted" : "map-outline"}
            label={isMapShown ? "Show as list" : "Show on map"}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )}
      </>
    ),
    floatingAction: !isMapShown && search.totalCount > 0 && (
      <FloatingButton label="Add client" onPress={() => router.push("/clients/new")} />
    ),
  };
  return isTab ? (
    <TabScreen {...screenProps} eyebrow={countText ?? "Who you sell to"} />
  ) : (
    <StackScreen {...screenProps} subtitle={countText} />
  );
}
