import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceForm } from "@/components/attendance/AttendanceForm";
import { useToday } from "@/hooks/use-company-time";

export default function AddAttendanceScreen(): ReactElement {
  const today = useToday();
  const { memberId = "", date = today } = useLocalSearchParams<{
    memberId?: string;
    date?: string;
  }>();
  return <AttendanceForm memberId={memberId} date={date} />;
}
