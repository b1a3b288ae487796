import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { z } from "zod";

import { AttendanceForm } from "@/components/attendance/AttendanceForm";
import { useToday } from "@/hooks/use-company-time";

export default function AddAttendanceScreen(): ReactElement {
  const { memberId = "", date } = useLocalSearchParams<{ memberId?: string; date?: string }>();
  const today = useToday();
  // A link can carry any text as the date.
  return <AttendanceForm memberId={memberId} date={z.iso.date().safeParse(date).data ?? today} />;
}
