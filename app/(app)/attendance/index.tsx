import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceBoard } from "@/components/attendance/AttendanceBoard";

export default function AttendanceBoardScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <AttendanceBoard initialMemberId={memberId} />;
}
