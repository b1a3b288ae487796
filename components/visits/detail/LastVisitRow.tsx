import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ListRow } from "@/components/ui";
import { VISIT_OUTCOMES } from "@/constants/visits";
import { useFormatters } from "@/hooks/use-company-time";
import type { PreviousVisit } from "@/utils/visits";

/** Only the member's own visit has notes here, and can be opened. */
export function LastVisitRow({ lastVisit }: { lastVisit: PreviousVisit }): ReactElement {
  const { formatDate } = useFormatters();
  const { id, plannedDate, outcome, notes } = lastVisit;
  return (
    <ListRow
      icon="calendar-check-outline"
      tone="success"
      title={`Last visit ${formatDate(plannedDate)}`}
      subtitle={outcome ? VISIT_OUTCOMES[outcome].label : undefined}
      onPress={notes === undefined ? undefined : () => router.push(`/visits/${id}`)}
    >
      {notes ? (
        <AppText variant="caption" numberOfLines={3}>
          “{notes}”
        </AppText>
      ) : null}
    </ListRow>
  );
}
