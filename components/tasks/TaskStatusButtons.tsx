import type { ReactElement } from "react";

import { Button, ButtonRow } from "@/components/ui";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import type { Task } from "@/types/entities";
import { isActiveTask } from "@/utils/tasks";

export function TaskStatusButtons({ task }: { task: Task }): ReactElement {
  const { setStatus } = useTaskActions();
  if (!isActiveTask(task)) {
    return (
      <Button
        label="Reopen task"
        icon="restore"
        variant="secondary"
        onPress={() => void setStatus(task, "open")}
      />
    );
  }
  return (
    <ButtonRow>
      {task.status === "open" && (
        <Button
          label="Start"
          aria-label="Start task"
          variant="secondary"
          onPress={() => void setStatus(task, "in_progress")}
        />
      )}
      <Button label="Mark as done" onPress={() => void setStatus(task, "done")} />
    </ButtonRow>
  );
}
