import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow, RowGroup } from "@/components/ui";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import type { Client, Visit } from "@/types/entities";
import { findPreviousVisit } from "@/utils/visits";

import { LastVisitRow } from "./LastVisitRow";

interface ClientHistoryCardProps {
  visit: Visit;
  client: Client;
}

/** What is known about the client from before this visit. */
export function ClientHistoryCard({ visit, client }: ClientHistoryCardProps): ReactElement {
  const { visits } = useMyVisits();
  const lastVisit = findPreviousVisit(visit, visits, client.summary?.lastVisit);
  return (
    <RowGroup>
      {lastVisit && <LastVisitRow lastVisit={lastVisit} />}
      <ListRow
        icon="storefront-outline"
        tone="neutral"
        title="Client details"
        subtitle={client.contactName ?? undefined}
        onPress={() => router.push(`/clients/${client.id}`)}
      />
    </RowGroup>
  );
}
