import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AttendanceStatusChip } from "@/components/attendance/AttendanceStatusChip";
import { MockLocationChip } from "@/components/attendance/MockLocationChip";
import { Card, TintedIcon, type IconName } from "@/components/ui";
import { ORDER_STATUSES } from "@/constants/orders";
import { spacing, type Tone } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { TimelineEntry } from "@/types/entities";
import { summarizeTimeline } from "@/utils/timeline";

import { EventRow } from "./EventRow";
import { GapRow, MovementRow } from "./SpanRows";
import { MARKER_SIZE } from "./TimelineRow";
import { VisitEventRow } from "./VisitEventRow";

function renderMarker(icon: IconName, tone: Tone): ReactElement {
  return <TintedIcon name={icon} tone={tone} size={MARKER_SIZE} isRound />;
}

export function TimelineCard({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const { formatMoney } = useFormatters();
  const { visits } = summarizeTimeline(entries);

  function renderEntry(entry: TimelineEntry, index: number): ReactElement {
    const position = { isFirst: index === 0, isLast: index === entries.length - 1 };
    switch (entry.kind) {
      case "check_in":
        return (
          <EventRow
            key={index}
            {...position}
            at={entry.at}
            title="Checked in"
            marker={renderMarker("login", "success")}
            onPress={() => router.push(`/attendance/${entry.attendanceId}`)}
          >
            {entry.mocked && <MockLocationChip />}
          </EventRow>
        );
      case "check_out":
        return (
          <EventRow
            key={index}
            {...position}
            at={entry.at}
            title={entry.status === "auto_closed" ? "No check-out" : "Checked out"}
            marker={renderMarker("logout", "neutral")}
            onPress={() => router.push(`/attendance/${entry.attendanceId}`)}
          >
            {entry.status !== "closed" && <AttendanceStatusChip status={entry.status} />}
          </EventRow>
        );
      case "order": {
        const { icon, tone, label } = ORDER_STATUSES[entry.status];
        return (
          <EventRow
            key={index}
            {...position}
            at={entry.at}
            title={`Order of ${formatMoney(entry.total)}`}
            detail={`${entry.clientName} · ${label}`}
            marker={renderMarker(icon, tone)}
            onPress={() => router.push(`/orders/${entry.orderId}`)}
          />
        );
      }
      case "visit": {
        const number = visits.indexOf(entry.visit) + 1;
        return <VisitEventRow key={index} {...position} entry={entry} number={number} />;
      }
      case "gap":
        return <GapRow key={index} {...position} entry={entry} />;
      case "travel":
      case "stop":
        return <MovementRow key={index} {...position} entry={entry} />;
    }
  }

  return (
    <Card aria-label="Timeline" style={styles.card}>
      {entries.map(renderEntry)}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.sm } });
