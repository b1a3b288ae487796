import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaskDirectory } from "@/components/tasks/TaskDirectory";

export default function TasksScreen(): ReactElement {
  const { assigneeId } = useLocalSearchParams<{ assigneeId?: string }>();
  return <TaskDirectory initialAssigneeId={assigneeId} />;
}
