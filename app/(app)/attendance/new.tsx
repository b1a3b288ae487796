import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceForm } from "@/components/attendance/AttendanceForm";
import { useDateParam } from "@/hooks/navigation/use-date-param";

export default function AddAttendanceScreen(): ReactElement {
  const { memberId = "" } = useLocalSearchParams<{ memberId?: string }>();
  const [date] = useDateParam("date");
  return <AttendanceForm memberId={memberId} date={date} />;
}
