import type { ReactElement } from "react";

import { SessionRow } from "@/components/attendance/SessionRow";
import { RowGroup, SectionHeader } from "@/components/ui";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";

export function SessionsSection(): ReactElement | null {
  const { todaySessions, current } = useMyAttendance();
  if (todaySessions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Today's check-ins" />
      <RowGroup>
        {todaySessions.map((session) => (
          <SessionRow key={session.id} session={session} current={current} />
        ))}
      </RowGroup>
    </>
  );
}
