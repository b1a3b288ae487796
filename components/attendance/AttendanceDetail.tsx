import { router } from "expo-router";
import type { ReactElement } from "react";

import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import { openRepDay } from "@/components/timeline/open-rep-day";
import { Button, ListRow, RowGroup, StackScreen } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";

import { CorrectionHistory } from "./CorrectionHistory";
import { SessionHours } from "./SessionHours";
import { SessionTimes } from "./SessionTimes";
import { TrailCard } from "./TrailCard";

interface AttendanceDetailProps {
  session: Attendance;
  onRefresh: () => unknown;
}

export function AttendanceDetail({ session, onRefresh }: AttendanceDetailProps): ReactElement {
  const members = useRecords("members").recordsById;
  const canCorrect = MANAGER_ROLES.includes(useCurrentMember().role);
  const { formatDate } = useFormatters();

  return (
    <StackScreen
      title={members.get(session.memberId)?.name ?? "Attendance"}
      subtitle={formatDate(session.date, "full")}
      onRefresh={onRefresh}
      footer={
        canCorrect && (
          <Button
            label="Correct times"
            icon="pencil-outline"
            onPress={() =>
              router.push({ pathname: "/attendance/correct", params: { id: session.id } })
            }
          />
        )
      }
    >
      <OfflineRecordBanner ownerId={session.memberId} />
      <SessionHours session={session} />
      <SessionTimes session={session} />
      <TrailCard session={session} />
      <RowGroup>
        <ListRow
          icon="timeline-clock-outline"
          title="Day timeline"
          subtitle="Travel, visits and orders, hour by hour"
          onPress={() => openRepDay(session.memberId, session.date)}
        />
      </RowGroup>
      {session.history.length > 0 && <CorrectionHistory history={session.history} />}
    </StackScreen>
  );
}
