import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openPlan } from "@/components/planner/open-plan";
import { openRepDay } from "@/components/timeline/open-rep-day";
import { type Action, AppText, Icon, type IconName, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useToday } from "@/hooks/use-company-time";
import type { LiveRep } from "@/utils/live-team";

export function RepLinks({ rep: { member, presence } }: { rep: LiveRep }): ReactElement {
  const styles = useStyles();
  const today = useToday();

  function openAttendance(): void {
    if (presence) router.push(`/attendance/${presence.attendanceId}`);
    else router.push({ pathname: "/attendance", params: { memberId: member.id } });
  }

  const links: (Action & { icon: IconName })[] = [
    {
      label: "Timeline",
      icon: "timeline-clock-outline",
      onPress: () => openRepDay(member.id, today),
    },
    { label: "Plan", icon: "calendar-month-outline", onPress: () => openPlan(member.id, today) },
    { label: "Attendance", icon: "clock-outline", onPress: openAttendance },
    {
      label: "Scorecard",
      icon: "bullseye-arrow",
      onPress: () => router.push(`/scorecards/${member.id}`),
    },
  ];

  return (
    <View style={styles.links}>
      {links.map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.link}>
          <Icon name={icon} size={20} color="accent" />
          <AppText variant="chip">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
