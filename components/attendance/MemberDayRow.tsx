import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Avatar, ListRow, StatusChip } from "@/components/ui";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useFormatters } from "@/hooks/use-company-time";
import { formatSessionTimes } from "@/utils/attendance";
import type { MemberDay } from "@/utils/attendance-board";

import { AttendanceStatusChip } from "./AttendanceStatusChip";
import { MockLocationChip } from "./MockLocationChip";

interface MemberDayRowProps {
  day: MemberDay;
  isToday: boolean;
  onPress: () => void;
}

export function MemberDayRow({ day, isToday, onPress }: MemberDayRowProps): ReactElement {
  const { member, sessions, hours, status } = day;
  const { formatHours, formatTime } = useFormatters();

  const territoryName = useTerritoryName(member.territoryId);

  if (status === null) {
    return (
      <ListRow
        leading={<Avatar name={member.name} size={40} tone="neutral" />}
        title={member.name}
        subtitle={territoryName}
        trailing={
          isToday ? <StatusChip label="Off duty" /> : <StatusChip label="Absent" tone="danger" />
        }
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={member.name} size={40} />}
      title={member.name}
      subtitle={sessions.map((session) => formatSessionTimes(session, formatTime)).join("\n")}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatHours(hours)}
          </AppText>
          <AttendanceStatusChip status={status} />
        </>
      }
      onPress={onPress}
    >
      {sessions.some((session) => session.checkInMocked) && <MockLocationChip />}
      {sessions.map(({ id }) => (
        <UnsentChip key={id} id={id} />
      ))}
    </ListRow>
  );
}
