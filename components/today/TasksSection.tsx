import { router } from "expo-router";
import type { ReactElement } from "react";

import { TaskRow } from "@/components/tasks/TaskRow";
import { RowGroup, SectionHeader } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import { useNow } from "@/hooks/use-company-time";

const MAX_ROW_COUNT = 3;

/** The member's open tasks that are due first. */
export function TasksSection(): ReactElement | null {
  const assigneeId = useCurrentMember().id;
  const { records: tasks } = useTaskList("active", assigneeId);
  const now = useNow();
  if (tasks.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Tasks"
        action={{
          label: tasks.length > 1 ? `See all ${tasks.length}` : "See all",
          onPress: () => router.push({ pathname: "/tasks", params: { assigneeId } }),
        }}
      />
      <RowGroup>
        {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} nowMs={now} />
        ))}
      </RowGroup>
    </>
  );
}
