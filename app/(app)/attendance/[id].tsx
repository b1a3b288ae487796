import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceStatusChip } from "@/components/attendance/AttendanceStatusChip";
import { CorrectionHistory } from "@/components/attendance/CorrectionHistory";
import { SessionHours } from "@/components/attendance/SessionHours";
import { SessionTimes } from "@/components/attendance/SessionTimes";
import { TrailCard } from "@/components/attendance/TrailCard";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { openRepDay } from "@/components/timeline/open-rep-day";
import { Button, ListRow, RowGroup, StackScreen } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useRecord } from "@/hooks/records/use-record";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";

export default function AttendanceDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: session, error, refresh } = useRecord("attendance", id);
  const members = useRecords("members").recordsById;
  const canCorrect = MANAGER_ROLES.includes(useCurrentMember().role);
  const { formatDate } = useFormatters();
  if (!session) return <RecordPlaceholder title="Attendance" error={error} refresh={refresh} />;

  return (
    <StackScreen
      title={members.get(session.memberId)?.name ?? "Attendance"}
      subtitle={formatDate(session.date, "full")}
      actions={<AttendanceStatusChip status={session.status} />}
      onRefresh={refresh}
      footer={
        canCorrect && (
          <Button
            label="Correct times"
            icon="pencil-outline"
            onPress={() => router.push({ pathname: "/attendance/correct", params: { id } })}
          />
        )
      }
    >
      <SessionHours session={session} />
      <SessionTimes session={session} />
      <TrailCard session={session} />
      <RowGroup>
        <ListRow
          icon="timeline-clock-outline"
          title="Day timeline"
          subtitle="Travel, visits and orders in order"
          onPress={() => openRepDay(session.memberId, session.date)}
        />
      </RowGroup>
      {session.history.length > 0 && <CorrectionHistory history={session.history} />}
    </StackScreen>
  );
}
