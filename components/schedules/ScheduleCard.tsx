import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Card, StatusChip, TintedIcon } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useRecords } from "@/hooks/records/use-records";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Schedule } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { formatCount } from "@/utils/formatters";
import { formatInterval, formatWeekday, listOccurrences, WEEKDAYS } from "@/utils/schedules";

export function ScheduleCard({ schedule }: { schedule: Schedule }): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const member = useRecords("members").recordsById.get(schedule.memberId);
  const [nextDate] = listOccurrences(schedule, useToday(), 1);
  const { name, weekdays, endDate } = schedule;

  function findStopReason(): string | null {
    if (!nextDate) return "Ended";
    if (!schedule.active) return "Paused";
    return member?.active === false ? "Rep deactivated" : null;
  }

  const stopReason = findStopReason();
  const owner = joinCaption([member?.name, formatCount(schedule.clientIds.length, "client")]);
  const timing = joinCaption([
    formatInterval(schedule.intervalWeeks),
    !stopReason && nextDate && `next ${formatters.formatDate(nextDate, "medium")}`,
    endDate && `until ${formatters.formatDate(endDate, "short")}`,
  ]);
  const dayNames = weekdays.map((weekday) => formatWeekday(weekday, formatters));
  return (
    <Card
      aria-label={[name, owner, ...dayNames, timing, stopReason].filter(Boolean).join(", ")}
      onPress={() => router.push(`/schedules/${schedule.id}`)}
    >
      <View style={styles.header}>
        <TintedIcon name="repeat" tone={stopReason ? "neutral" : "accent"} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption">{owner}</AppText>
        </View>
      </View>
      <View style={styles.days}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={[styles.day, weekdays.includes(weekday) && styles.chosenDay]}>
            <AppText
              variant="chip"
              color={weekdays.includes(weekday) ? "onSelected" : "textSecondary"}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(weekday, formatters)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption">{timing}</AppText>
        {stopReason && <StatusChip label={stopReason} tone={nextDate ? "warning" : "neutral"} />}
        <UnsentChip id={schedule.id} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  days: { flexDirection: "row", gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  chosenDay: { backgroundColor: colors.selected },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
}));
