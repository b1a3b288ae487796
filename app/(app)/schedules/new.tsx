import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ScheduleForm } from "@/components/schedules/ScheduleForm";

export default function NewScheduleScreen(): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  return <ScheduleForm memberId={memberId} />;
}
