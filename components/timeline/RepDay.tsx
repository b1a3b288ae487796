import type { ReactElement } from "react";

import { PeriodStepper } from "@/components/calendar/PeriodStepper";
import { StaleReportBanner } from "@/components/reports/StaleReportBanner";
import {
  Banner,
  EmptyState,
  FailureState,
  Skeleton,
  SkeletonRows,
  StackScreen,
} from "@/components/ui";
import { radius } from "@/constants/theme";
import { useRecords } from "@/hooks/records/use-records";
import { useRepDay, type RepDayData } from "@/hooks/timeline/use-rep-day";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { addDays } from "@/utils/company-time";
import { formatCount, formatDuration } from "@/utils/formatters";
import { summarizeTimeline } from "@/utils/timeline";

import { DayMapCard } from "./DayMapCard";
import { TimelineCard } from "./TimelineCard";

interface RepDayProps {
  memberId: string;
  date: string;
  onDateChange: (date: string) => void;
}

export function RepDay({ memberId, date, onDateChange }: RepDayProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const member = useRecords("members").recordsById.get(memberId);
  const report = useRepDay(memberId, date);
  return (
    <StackScreen
      title={member?.name ?? "Day timeline"}
      subtitle={member && "Day timeline"}
      toolbar={
        <PeriodStepper
          unit="day"
          label={date === today ? "Today" : formatDate(date, "full")}
          hasNext={date < today}
          onStep={(step) => onDateChange(addDays(date, step))}
        />
      }
      onRefresh={report.refresh}
    >
      <StaleReportBanner report={report} />
      {report.data && <DaySections key={date} day={report.data} />}
      {report.error ? (
        <FailureState
          title="Couldn't load this day"
          message={describeError(report.error)}
          onRetry={report.refresh}
        />
      ) : null}
      {report.isLoading && (
        <>
          <Skeleton height={322} borderRadius={radius.card} />
          <SkeletonRows rowCount={4} />
        </>
      )}
    </StackScreen>
  );
}

function DaySections({ day }: { day: RepDayData }): ReactElement {
  if (day.entries.length === 0) {
    return (
      <EmptyState
        icon="timeline-clock-outline"
        tone="neutral"
        title="Nothing recorded on this day"
        message="Check-ins, travel, visits and orders appear here once the phone has synced."
      />
    );
  }
  const { gapCount, gapDurationMs } = summarizeTimeline(day.entries);
  return (
    <>
      <DayMapCard day={day} />
      {gapCount > 0 && (
        <Banner
          tone="warning"
          icon="signal-off"
          message={`${formatCount(gapCount, "gap")} in tracking, ${formatDuration(gapDurationMs)} in all. The route leaves that time out.`}
        />
      )}
      <TimelineCard entries={day.entries} />
    </>
  );
}
