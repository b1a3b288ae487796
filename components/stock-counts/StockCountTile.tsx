import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionTile } from "@/components/visits/detail/ActionTile";
import { useRecords } from "@/hooks/records/use-records";
import type { Visit } from "@/types/entities";

/** Renders only at a distributor. */
export function StockCountTile({ visit }: { visit: Visit }): ReactElement | null {
  const client = useRecords("clients").recordsById.get(visit.clientId);
  if (client?.type !== "distributor") return null;
  return (
    <ActionTile
      icon="clipboard-list-outline"
      label="Stock count"
      onPress={() => router.push({ pathname: "/stock-counts/new", params: { visitId: visit.id } })}
    />
  );
}
