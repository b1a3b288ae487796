import type { ReactElement } from "react";

import { AttendanceHistory } from "@/components/attendance/AttendanceHistory";
import { StackScreen } from "@/components/ui";

export default function MyAttendanceScreen(): ReactElement {
  return (
    <StackScreen title="My attendance" isScrollable={false}>
      <AttendanceHistory />
    </StackScreen>
  );
}
