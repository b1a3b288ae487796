import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScheduleList } from "@/components/schedules/ScheduleList";

export default function SchedulesScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <ScheduleList initialMemberId={memberId} />;
}
