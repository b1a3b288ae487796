import { router } from "expo-router";
import type { ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList } from "@/components/ui";
import type { ClientSearch } from "@/hooks/clients/use-client-search";
import { useImportAction } from "@/hooks/import/use-import-action";
import { describeError } from "@/services/api/error-messages";
import type { ClientFilters } from "@/utils/client-search";
import type { Coordinates } from "@/utils/distance";

import { ClientRow } from "./ClientRow";

interface ClientListProps {
  search: ClientSearch;
  query: string;
  filters: ClientFilters;
  origin: Coordinates | null;
  onClearFilters: () => void;
}

/** Returns what hides the clients, or null when neither a query nor a filter is set. */
function describeNoMatch(query: string, { type, territory, status }: ClientFilters): string | null {
  const conditions = [
    query.trim() && ` matching “${query.trim()}”`,
    type !== "all" && " of this type",
    territory !== "all" && " in this territory",
  ].filter(Boolean);
  if (conditions.length === 0 && status === "active") return null;
  return `There are no ${status} clients${conditions.join("")}.`;
}

export function ClientList({
  search,
  query,
  filters,
  origin,
  onClearFilters,
}: ClientListProps): ReactElement {
  const importAction = useImportAction("clients");
  const noMatchMessage = describeNoMatch(query, filters);
  return (
    <DataList
      items={search.clients}
      getKey={(client) => client.id}
      renderItem={(client) => (
        <ClientRow
          client={client}
          origin={origin}
          onPress={() => router.push(`/clients/${client.id}`)}
        />
      )}
      scrollResetKey={JSON.stringify([query, filters, origin !== null])}
      header={<SyncBanner />}
      isLoading={search.isLoading}
      errorTitle="Couldn't load the clients"
      errorMessage={search.error ? describeError(search.error) : null}
      onRefresh={search.refresh}
      noMatch={noMatchMessage ? { message: noMatchMessage, onClear: onClearFilters } : undefined}
      empty={{
        icon: "storefront-outline",
        title: "No clients yet",
        message: "The shops, distributors and clinics that your team visits belong here.",
        action: { label: "Add a client", onPress: () => router.push("/clients/new") },
        secondaryAction: importAction,
      }}
    />
  );
}
