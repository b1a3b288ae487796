import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { DataList, SearchField, StackScreen } from "@/components/ui";
import { useClientSearch } from "@/hooks/clients/use-client-search";
import { describeError } from "@/services/api/error-messages";
import type { Client } from "@/types/entities";

import { DistributorRow } from "./DistributorRow";

function isDistributor({ type }: Client): boolean {
  return type === "distributor";
}

export function DistributorList(): ReactElement {
  const [query, setQuery] = useState("");
  const { clients, isLoading, error, refresh } = useClientSearch({
    query,
    isIncluded: isDistributor,
  });
  return (
    <StackScreen
      title="Distributors"
      isScrollable={false}
      toolbar={
        <SearchField value={query} onChangeText={setQuery} placeholder="Search distributors" />
      }
    >
      <DataList
        items={clients}
        getKey={({ id }) => id}
        renderItem={(client) => <DistributorRow distributor={client} />}
        scrollResetKey={query}
        empty={{
          icon: "warehouse",
          title: "No distributors yet",
          message: "Add a client of the type Distributor to follow its stock and deliveries.",
          action: { label: "Add a client", onPress: () => router.push("/clients/new") },
        }}
        noMatch={
          query
            ? { message: `No distributor matches “${query}”.`, onClear: () => setQuery("") }
            : undefined
        }
        isLoading={isLoading}
        errorTitle="Couldn't load the distributors"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
      />
    </StackScreen>
  );
}
