import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceForm } from "@/components/attendance/AttendanceForm";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function CorrectAttendanceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: session, error, refresh } = useRecord("attendance", id);
  if (!session)
    return (
      <RecordPlaceholder
        title="Correct times"
        subject="this attendance record"
        error={error}
        refresh={refresh}
      />
    );
  return <AttendanceForm session={session} memberId={session.memberId} date={session.date} />;
}
