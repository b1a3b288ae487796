import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { TaskDetail } from "@/components/tasks/TaskDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: task, ...readState } = useRecord("tasks", id);
  if (!task) return <RecordPlaceholder title="Task" subject="this task" {...readState} />;
  return <TaskDetail key={task.id} task={task} onRefresh={readState.refresh} />;
}
