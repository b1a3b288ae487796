import type { ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { AttendanceHero } from "@/components/today/AttendanceHero";
import { ComingDaysSection } from "@/components/today/ComingDaysSection";
import { OvernightVisitCard } from "@/components/today/OvernightVisitCard";
import { SessionsSection } from "@/components/today/SessionsSection";
import { TargetsSection } from "@/components/today/TargetsSection";
import { TasksSection } from "@/components/today/TasksSection";
import { VisitsSection } from "@/components/today/VisitsSection";
import { WeekSection } from "@/components/today/WeekSection";
import { FailureState, Skeleton, SkeletonRows } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useRecords } from "@/hooks/records/use-records";
import { describeError } from "@/services/api/error-messages";

/** The content of a rep's Today tab and of a manager's My day screen. */
export function TodaySections(): ReactElement {
  const { isLoading, error, refresh } = useRecords("attendance");

  if (isLoading) {
    return (
      <>
        <Skeleton height={180} borderRadius={radius.card} />
        <Skeleton width={120} height={20} />
        <SkeletonRows rowCount={4} />
      </>
    );
  }

  // The hero card stays after a failed first download, because a check-in needs no network.
  return (
    <>
      <SyncBanner />
      <OvernightVisitCard />
      <AttendanceHero />
      <VisitsSection />
      <TasksSection />
      <TargetsSection />
      <ComingDaysSection />
      <SessionsSection />
      {error ? (
        <FailureState
          title="Couldn't load your day"
          message={describeError(error)}
          onRetry={refresh}
        />
      ) : (
        <WeekSection />
      )}
    </>
  );
}
