import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HoursBar } from "@/components/today/HoursBar";
import { AppText, Card, SectionHeader } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";
import { useFormatters } from "@/hooks/use-company-time";
import { calculateHours } from "@/utils/attendance";
import { addDays } from "@/utils/company-time";
import { formatCount } from "@/utils/formatters";

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const MIN_SCALE_HOURS = 9;

export function WeekSection(): ReactElement {
  const { formatNumber } = useFormatters();
  const { sessions, current } = useMyAttendance();
  const days = DAY_OFFSETS.map((offset) => {
    const date = addDays(current.today, offset);
    const daySessions = sessions.filter((session) => session.date === date);
    return { date, daySessions, hours: calculateHours(daySessions, current) };
  });
  const weekSessions = days.flatMap((day) => day.daySessions);
  const workedDayCount = days.filter((day) => day.daySessions.length > 0).length;
  const maxHours = Math.max(MIN_SCALE_HOURS, ...days.map((day) => day.hours));

  return (
    <>
      <SectionHeader
        title="Last 7 days"
        action={{ label: "See history", onPress: () => router.push("/my-attendance") }}
      />
      <Card style={styles.card}>
        {workedDayCount === 0 ? (
          <AppText color="textSecondary">Your hours add up here once you check in.</AppText>
        ) : (
          <View style={styles.summary}>
            <AppText variant="heading" isNumeric>
              {formatNumber(calculateHours(weekSessions, current), 2)} h
            </AppText>
            <AppText variant="caption">{formatCount(workedDayCount, "day")} worked</AppText>
          </View>
        )}
        <View style={styles.bars}>
          {days.map(({ date, hours }) => (
            <HoursBar
              key={date}
              date={date}
              hours={hours}
              maxHours={maxHours}
              isToday={date === current.today}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", gap: spacing.sm },
  bars: { flexDirection: "row" },
});
