import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { CheckInSheet } from "@/components/attendance/CheckInSheet";
import { CheckOutFlow } from "@/components/attendance/CheckOutFlow";
import { DayFigures } from "@/components/today/DayFigures";
import { TrackingLine } from "@/components/today/TrackingLine";
import { VisitProgressBar } from "@/components/today/VisitProgressBar";
import { AppText, Button, HeroCard } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useCheckIn } from "@/hooks/attendance/use-check-in";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";
import { sumWorkedMs } from "@/utils/attendance";
import { formatDuration } from "@/utils/formatters";

export function AttendanceHero(): ReactElement {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { todaySessions, openSession, current } = useMyAttendance();
  const { checkIn, isCheckingIn, locationRequest } = useCheckIn();
  const [isConfirmingCheckOut, setIsConfirmingCheckOut] = useState(false);

  function describeState(): { status: string; headline: string } {
    if (openSession) {
      const headline = formatDuration(sumWorkedMs([openSession], current));
      return { status: `Checked in at ${formatTime(openSession.checkInAt)}`, headline };
    }
    const checkOutAt = todaySessions.at(-1)?.checkOutAt;
    if (!checkOutAt) return { status: "Not checked in", headline: "Ready to start?" };
    const headline = formatDuration(sumWorkedMs(todaySessions));
    return { status: `Checked out at ${formatTime(checkOutAt)}`, headline };
  }

  const { status, headline } = describeState();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.status}>
            <View style={[styles.dot, openSession && styles.activeDot]} />
            <AppText variant="caption" color="onHeroSecondary" style={styles.statusText}>
              {status}
            </AppText>
          </View>
          <AppText variant="title" color="onHero" isNumeric>
            {headline}
          </AppText>
        </View>
        {openSession && (
          <Button
            label="Check out"
            variant="onHero"
            size="compact"
            style={styles.checkOut}
            onPress={() => setIsConfirmingCheckOut(true)}
          />
        )}
      </View>
      {todaySessions.length > 0 && <DayFigures />}
      {todaySessions.length > 0 && <VisitProgressBar />}
      {!openSession && (
        <Button label="Check in" icon="login" isLoading={isCheckingIn} onPress={checkIn} />
      )}
      <TrackingLine />
      <CheckInSheet request={locationRequest} />
      {isConfirmingCheckOut && <CheckOutFlow onClose={() => setIsConfirmingCheckOut(false)} />}
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  // The summary takes the spare width, so the button stretches only when it wraps onto its own line.
  summary: { flexGrow: 1000, flexShrink: 1, gap: spacing.xs },
  checkOut: { flexGrow: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  statusText: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.onHeroSecondary },
  activeDot: { backgroundColor: colors.onHeroSuccess },
}));
