import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DaySelector } from "@/components/calendar/DaySelector";
import { AppText, DateTimeSheet, Icon, IconButton, TextButton, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import type { WeekPlan } from "@/hooks/planner/use-week-plan";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { addDays } from "@/utils/company-time";
import { formatCount } from "@/utils/formatters";
import { countVisits, listWeekDates } from "@/utils/planning";
import { selectDayVisits } from "@/utils/visits";

interface WeekStripProps {
  week: WeekPlan;
  onChange: (date: string) => void;
}

/** The days of the week with their visit counts, under the controls that reach other weeks. */
export function WeekStrip({ week, onChange }: WeekStripProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { date } = week.day;
  const dates = listWeekDates(date);
  const month = formatDate(date, "month");

  function describeCount(countedDate: string): string {
    if (week.isLoading || week.error) return "–";
    const count = countVisits(selectDayVisits(week.records, countedDate));
    return count === 0 ? "None" : formatCount(count, "visit");
  }

  return (
    <View>
      <View style={styles.controls}>
        <Touchable
          aria-label={`Choose a date, ${month}`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.month}
        >
          <AppText variant="rowTitle" maxFontSizeMultiplier={1.4} style={styles.monthText}>
            {month}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </Touchable>
        {!dates.includes(today) && <TextButton label="Today" onPress={() => onChange(today)} />}
        <IconButton
          icon="chevron-left"
          label="Previous week"
          variant="plain"
          onPress={() => onChange(addDays(date, -7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          variant="plain"
          onPress={() => onChange(addDays(date, 7))}
        />
      </View>
      <DaySelector dates={dates} value={date} onChange={onChange} getCaption={describeCount} />
      <DateTimeSheet
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title="Choose a date"
        mode="date"
        value={date}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center", marginTop: -spacing.md },
  month: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  monthText: { flexShrink: 1 },
});
