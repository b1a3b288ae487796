import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ListRow, RowGroup, SectionHeader } from "@/components/ui";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import type { Visit } from "@/types/entities";
import { addDays } from "@/utils/company-time";
import { formatCount } from "@/utils/formatters";
import { isRemaining, listRouteDates, selectDayVisits } from "@/utils/visits";

const MAX_DAY_COUNT = 3;

function describeDay(visits: readonly Visit[]): string {
  const names = visits.map((visit) => visit.clientName).join(", ");
  return `${formatCount(visits.length, "visit")} · ${names}`;
}

/** The next days that have planned visits. */
export function ComingDaysSection(): ReactElement | null {
  const today = useToday();
  const { formatDate } = useFormatters();
  const remainingVisits = useMyVisits().visits.filter(isRemaining);
  const days = listRouteDates(today)
    .slice(1)
    .map((date) => ({ date, visits: selectDayVisits(remainingVisits, date) }))
    .filter(({ visits }) => visits.length > 0)
    .slice(0, MAX_DAY_COUNT);
  if (days.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming days" />
      <RowGroup>
        {days.map(({ date, visits }) => (
          <ListRow
            key={date}
            icon="calendar-blank-outline"
            tone="info"
            title={date === addDays(today, 1) ? "Tomorrow" : formatDate(date, "full")}
            onPress={() => router.push({ pathname: "/my-route", params: { date } })}
          >
            <AppText variant="caption" numberOfLines={1}>
              {describeDay(visits)}
            </AppText>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
