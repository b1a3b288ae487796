import { router } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { ClientRow } from "@/components/clients/ClientRow";
import { DataList } from "@/components/ui";
import { useClientSearch } from "@/hooks/clients/use-client-search";
import { describeError } from "@/services/api/error-messages";
import type { Client } from "@/types/entities";

interface OutletListProps {
  distributorId: string;
  query: string;
  onClearQuery: () => void;
}

export function OutletList({ distributorId, query, onClearQuery }: OutletListProps): ReactElement {
  const isIncluded = useCallback(
    (it: Client) => it.distributorId === distributorId,
    [distributorId],
  );
  const { clients, isLoading, error, refresh } = useClientSearch({ query, isIncluded });
  return (
    <DataList
      items={clients}
      getKey={({ id }) => id}
      renderItem={(client) => (
        <ClientRow client={client} onPress={() => router.push(`/clients/${client.id}`)} />
      )}
      scrollResetKey={query}
      empty={{
        icon: "storefront-outline",
        title: "No outlets yet",
        message:
          "Choose this distributor on a client's form, or in the Distributor column of an import.",
      }}
      noMatch={
        query ? { message: `No outlet matches “${query}”.`, onClear: onClearQuery } : undefined
      }
      isLoading={isLoading}
      errorTitle="Couldn't load the outlets"
      errorMessage={error ? describeError(error) : null}
      onRefresh={refresh}
    />
  );
}
