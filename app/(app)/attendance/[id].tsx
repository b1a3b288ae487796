import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceDetail } from "@/components/attendance/AttendanceDetail";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function AttendanceDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: session, error, refresh } = useRecord("attendance", id);
  if (!session)
    return (
      <RecordPlaceholder
        title="Attendance"
        subject="this attendance record"
        error={error}
        refresh={refresh}
      />
    );
  return <AttendanceDetail session={session} onRefresh={refresh} />;
}
