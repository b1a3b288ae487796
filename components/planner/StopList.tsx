import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StopBadge } from "@/components/route/StopBadge";
import { SortableRows } from "@/components/sortable/SortableRows";
import { UnsentIcon } from "@/components/sync/UnsentIcon";
import { Card, ListRow, RowGroup, SectionHeader } from "@/components/ui";
import { VisitRow } from "@/components/visits/VisitRow";
import { VisitStatusChip } from "@/components/visits/VisitStatusChip";
import { spacing } from "@/constants/theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { getDistanceM } from "@/utils/distance";
import { describeLastVisit } from "@/utils/planning";
import { listPins, type RouteStop } from "@/utils/route-plan";
import { isRemaining } from "@/utils/visits";

interface StopListProps {
  stops: readonly RouteStop[];
  onSelect: (visit: Visit) => void;
  onReorder: (visits: Visit[]) => void;
}

/** The visits that are over or under way, then the remaining ones to drag, then the cancelled. */
export function StopList({ stops, onSelect, onReorder }: StopListProps): ReactElement {
  const today = useToday();
  const { formatDistance, formatWallClockTime } = useFormatters();
  const remainingStops = stops.filter(({ visit }) => isRemaining(visit));
  const cancelledStops = stops.filter(({ visit }) => visit.status === "cancelled");
  const pastStops = stops.filter(({ visit, number }) => number !== null && !isRemaining(visit));

  function describeLeg(stop: RouteStop): string | undefined {
    const previousPin = listPins(stops.slice(0, stops.indexOf(stop))).at(-1);
    if (!stop.pin) return "no pin";
    return previousPin && formatDistance(getDistanceM(previousPin, stop.pin));
  }

  function renderStop(stop: RouteStop): ReactElement {
    const { visit, client } = stop;
    if (visit.startAt) return <VisitRow key={visit.id} stop={stop} />;
    return (
      <ListRow
        key={visit.id}
        title={visit.clientName}
        subtitle={joinCaption([
          visit.plannedTime && formatWallClockTime(visit.plannedTime),
          isRemaining(visit) && describeLeg(stop),
          client && describeLastVisit(client, today),
        ])}
        leading={<StopBadge stop={stop} />}
        trailing={
          isRemaining(visit) ? <UnsentIcon id={visit.id} /> : <VisitStatusChip visit={visit} />
        }
        hasChevron={false}
        onPress={() => onSelect(visit)}
      />
    );
  }

  return (
    <>
      {pastStops.length > 0 && <RowGroup>{pastStops.map(renderStop)}</RowGroup>}
      {remainingStops.length > 0 && (
        <Card aria-label="Remaining visits" style={styles.card}>
          <SortableRows
            items={remainingStops}
            getKey={({ visit }) => visit.id}
            getName={({ visit }) => visit.clientName}
            renderItem={renderStop}
            onReorder={(orderedStops) => onReorder(orderedStops.map(({ visit }) => visit))}
          />
        </Card>
      )}
      {cancelledStops.length > 0 && (
        <>
          <SectionHeader title="Cancelled" />
          <RowGroup>{cancelledStops.map(renderStop)}</RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
