import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { ScheduleForm } from "@/components/schedules/ScheduleForm";
import { useRecord } from "@/hooks/records/use-record";

export default function EditScheduleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: schedule, ...readState } = useRecord("schedules", id);
  if (!schedule)
    return <RecordPlaceholder title="Edit schedule" subject="this schedule" {...readState} />;
  return <ScheduleForm schedule={schedule} />;
}
