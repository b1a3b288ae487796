import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaskForm } from "@/components/tasks/TaskForm";

export default function NewTaskScreen(): ReactElement {
  const { assigneeId } = useLocalSearchParams<{ assigneeId?: string }>();
  return <TaskForm assigneeId={assigneeId} />;
}
