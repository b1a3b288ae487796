import type { ReactElement } from "react";

import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { AppText, ListRow, RowGroup } from "@/components/ui";
import { VISIT_OUTCOMES } from "@/constants/visits";
import { useFormatters } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import { isLateArrival } from "@/utils/attendance-board";
import { formatDuration } from "@/utils/formatters";

/** The outcome and times. Before the end, it shows only for a start that arrived late. */
export function VisitResultCard({ visit }: { visit: Visit }): ReactElement | null {
  const { formatDate, formatTime } = useFormatters();
  const { startAt, startReceivedAt, endAt, outcome, rescheduledDate } = visit;
  if (!startAt) return null;
  const isStartLate = startReceivedAt !== null && isLateArrival(startAt, startReceivedAt);
  const startNote = (
    <LateArrivalNote label="Started" enteredAt={startAt} receivedAt={startReceivedAt} />
  );

  if (!endAt || !outcome) {
    return isStartLate ? (
      <RowGroup>
        <ListRow icon="cloud-clock-outline" tone="warning" title="Synced late">
          {startNote}
        </ListRow>
      </RowGroup>
    ) : null;
  }
  const { label, icon, tone } = VISIT_OUTCOMES[outcome];
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={rescheduledDate ? `${label} to ${formatDate(rescheduledDate)}` : label}
        subtitle={`${formatDate(visit.plannedDate, "medium")} · ${formatTime(startAt)} to ${formatTime(endAt)}`}
        trailing={
          <AppText variant="rowTitle" isNumeric>
            {formatDuration(Date.parse(endAt) - Date.parse(startAt))}
          </AppText>
        }
      >
        {startNote}
        <LateArrivalNote label="Ended" enteredAt={endAt} receivedAt={visit.endReceivedAt} />
      </ListRow>
    </RowGroup>
  );
}
