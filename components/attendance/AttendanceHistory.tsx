import { router } from "expo-router";
import type { ReactElement } from "react";

import { SessionRow } from "@/components/attendance/SessionRow";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { AppText, DataList, MetricTile, TileRow } from "@/components/ui";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { calculateHours } from "@/utils/attendance";
import { getWeekStart } from "@/utils/company-time";
import { getMonthStart } from "@/utils/periods";

export function AttendanceHistory(): ReactElement {
  const { role } = useCurrentMember();
  const { formatDate, formatHours } = useFormatters();
  const { sessions, current, isLoading, error, refresh } = useMyAttendance();
  const hasSessions = sessions.length > 0;

  function formatHoursSince(firstDate: string): string {
    const includedSessions = sessions.filter((session) => session.date >= firstDate);
    return formatHours(calculateHours(includedSessions, current));
  }

  return (
    <DataList
      items={[...sessions].reverse()}
      getKey={(session) => session.id}
      getSectionTitle={(session) => formatDate(session.date, "month")}
      renderItem={(session) => <SessionRow session={session} current={current} hasDate />}
      header={
        hasSessions && (
          <>
            <SyncBanner />
            <TileRow>
              <MetricTile
                variant="hero"
                label="This week"
                value={formatHoursSince(getWeekStart(current.today))}
              />
              <MetricTile
                label="This month"
                value={formatHoursSince(getMonthStart(current.today))}
              />
            </TileRow>
          </>
        )
      }
      footer={
        hasSessions && (
          <AppText variant="caption" align="center">
            This month and the three before it are shown here.
          </AppText>
        )
      }
      empty={{
        icon: "calendar-clock-outline",
        title: "No attendance yet",
        message: "Your days and hours will appear here.",
        action: {
          label: "Go to check-in",
          onPress: () => router.dismissTo(role === "rep" ? "/today" : "/my-day"),
        },
      }}
      isLoading={isLoading}
      errorTitle="Couldn't load your attendance"
      errorMessage={error ? describeError(error) : null}
      onRefresh={refresh}
    />
  );
}
