import { router } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceStatusChip } from "@/components/attendance/AttendanceStatusChip";
import { AppText, Avatar, ListRow } from "@/components/ui";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { formatSessionTimes } from "@/utils/attendance";

/** A session in a list of several members' attendance. An open one has no hours yet. */
export function TeamSessionRow({ session }: { session: Attendance }): ReactElement {
  const { formatHours, formatTime } = useFormatters();
  const name = useOwnerName(session);
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={formatSessionTimes(session, formatTime)}
      trailing={
        <>
          {session.hoursWorked !== null && (
            <AppText variant="rowTitle" isNumeric>
              {formatHours(session.hoursWorked)}
            </AppText>
          )}
          {session.status !== "closed" && <AttendanceStatusChip status={session.status} />}
        </>
      }
      onPress={() => router.push(`/attendance/${session.id}`)}
    />
  );
}
