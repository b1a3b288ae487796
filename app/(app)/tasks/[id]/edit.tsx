import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { TaskForm } from "@/components/tasks/TaskForm";
import { EmptyState, StackScreen } from "@/components/ui";
import { useRecord } from "@/hooks/records/use-record";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { describeErrorCode } from "@/services/api/error-messages";
import { canEditTask } from "@/utils/tasks";

export default function EditTaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useCurrentMember();
  const { record: task, ...readState } = useRecord("tasks", id);
  if (!task) return <RecordPlaceholder title="Edit task" subject="this task" {...readState} />;
  if (canEditTask(member, task)) return <TaskForm task={task} />;
  return (
    <StackScreen title="Edit task" subtitle={task.title}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title="You can't edit this task"
        message={describeErrorCode({ code: "task_edit_forbidden" })}
      />
    </StackScreen>
  );
}
