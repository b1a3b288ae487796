import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { OrderRow } from "@/components/orders/OrderRow";
import {
  AppText,
  Banner,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  TextButton,
} from "@/components/ui";
import { VisitStatusChip } from "@/components/visits/VisitStatusChip";
import { useClientTimeline } from "@/hooks/clients/use-client-timeline";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { Visit } from "@/types/entities";

const INITIAL_ENTRY_COUNT = 5;
/** Below the size of a page, so that loading stays ahead of the shown entries. */
const ENTRY_COUNT_STEP = 20;

function VisitEntry({ visit }: { visit: Visit }): ReactElement {
  const { formatDate, formatDateTime } = useFormatters();
  const isOwn = useCurrentMember().id === visit.memberId;
  const memberName = useOwnerName(visit);
  const when = visit.startAt
    ? formatDateTime(visit.startAt)
    : formatDate(visit.plannedDate, "short");
  return (
    <ListRow
      icon="map-marker-outline"
      tone="neutral"
      title="Visit"
      subtitle={isOwn ? when : `${when} · ${memberName}`}
      trailing={<VisitStatusChip visit={visit} />}
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      {visit.notes ? (
        <AppText variant="caption" numberOfLines={2}>
          “{visit.notes}”
        </AppText>
      ) : null}
    </ListRow>
  );
}

export function ClientTimeline({ clientId }: { clientId: string }): ReactElement {
  const { entries, isLoading, error, refresh, hasMore, loadMore } = useClientTimeline(clientId);
  const isRep = useCurrentMember().role === "rep";
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);

  function showMore(): void {
    setEntryCount(entryCount + ENTRY_COUNT_STEP);
    loadMore();
  }

  function renderEntries(): ReactElement {
    if (isLoading) return <SkeletonRows />;
    if (error) {
      const action = { label: "Retry", onPress: () => void refresh() };
      return <Banner tone="danger" message={describeError(error)} action={action} />;
    }
    return (
      <RowGroup>
        {entries.length === 0 && (
          <ListRow
            icon="timeline-clock-outline"
            tone="neutral"
            title={isRep ? "You have none here yet" : "No visits or orders yet"}
            subtitle="They show up here, newest first."
          />
        )}
        {entries
          .slice(0, entryCount)
          .map((entry) =>
            "order" in entry ? (
              <OrderRow key={entry.id} order={entry.order} context="client" />
            ) : (
              <VisitEntry key={entry.id} visit={entry.visit} />
            ),
          )}
        {(hasMore || entries.length > entryCount) && (
          <TextButton label="Show earlier" onPress={showMore} />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title={isRep ? "Your visits and orders" : "Visits and orders"} />
      {renderEntries()}
    </>
  );
}
