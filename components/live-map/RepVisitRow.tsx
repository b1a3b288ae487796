import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ListRow } from "@/components/ui";
import { VisitFlags } from "@/components/visits/VisitFlags";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { useDayVisits } from "@/hooks/visits/use-day-visits";
import { describeSiteCheck, formatDayProgress } from "@/utils/visit-text";
import { calculateDayProgress, findVisitInProgress, isRemaining } from "@/utils/visits";

/** A member's current or next visit, and the day's progress. Renders nothing on a day without. */
export function RepVisitRow({ memberId }: { memberId: string }): ReactElement | null {
  const formatters = useFormatters();
  const { records } = useDayVisits(memberId, useToday());
  const currentVisit = findVisitInProgress(records);
  const visit = currentVisit ?? records.find(isRemaining) ?? records.findLast((it) => it.endAt);
  if (!visit) return null;

  const prefix = isRemaining(visit) ? "Next:" : "Last:";
  const details = [
    currentVisit?.startAt && `Since ${formatters.formatTime(currentVisit.startAt)}`,
    currentVisit && describeSiteCheck(currentVisit, formatters),
  ];
  return (
    <ListRow
      icon="storefront-outline"
      tone={currentVisit ? "accent" : "neutral"}
      title={`${currentVisit ? "At" : prefix} ${visit.clientName}`}
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatDayProgress(calculateDayProgress(records))}
          </AppText>
          <AppText variant="caption">Visits</AppText>
        </>
      }
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
