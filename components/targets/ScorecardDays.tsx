import type { ReactElement } from "react";

import { openRepDay } from "@/components/timeline/open-rep-day";
import { AppText, ListRow, RowGroup, SectionHeader } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";
import { formatCount, formatDuration } from "@/utils/formatters";

type DayResult = Schemas["DayResult"];

interface ScorecardDaysProps {
  memberId: string;
  days: readonly DayResult[];
}

function describeDay({ visitCount, orderCount, workedMs }: DayResult): string {
  const details = [formatCount(visitCount, "visit"), formatCount(orderCount, "order")];
  // The rollup counts a session only once it has ended.
  return [...details, ...(workedMs > 0 ? [formatDuration(workedMs)] : [])].join(" · ");
}

export function ScorecardDays({ memberId, days }: ScorecardDaysProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  return (
    <>
      <SectionHeader title="Day by day" />
      <RowGroup>
        {days.map((day) => (
          <ListRow
            key={day.date}
            title={formatDate(day.date, "medium")}
            subtitle={describeDay(day)}
            trailing={
              <AppText variant="rowTitle" isNumeric>
                {formatMoney(day.orderValue, 0)}
              </AppText>
            }
            onPress={() => openRepDay(memberId, day.date)}
          />
        ))}
      </RowGroup>
    </>
  );
}
