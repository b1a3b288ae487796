import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { MemberPickerSheet } from "@/components/team/MemberPickerSheet";
import { IconButton, type MenuAction, MenuSheet } from "@/components/ui";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import type { Task } from "@/types/entities";
import { isActiveTask } from "@/utils/tasks";

/** The header button with the actions of a task's assigner or of a manager. */
export function TaskMenu({ task }: { task: Task }): ReactElement {
  const { updateTask, setStatus } = useTaskActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editAction: MenuAction = {
    label: "Edit task",
    icon: "pencil-outline",
    onPress: () => router.push(`/tasks/${task.id}/edit`),
  };
  const activeTaskActions: MenuAction[] = [
    { label: "Reassign", icon: "account-switch-outline", onPress: () => setIsPickerOpen(true) },
    {
      label: "Cancel task",
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => void setStatus(task, "cancelled"),
    },
  ];
  return (
    <>
      <IconButton icon="dots-horizontal" label="Task options" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Task options"
        actions={isActiveTask(task) ? [editAction, ...activeTaskActions] : [editAction]}
      />
      <MemberPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        memberId={task.assigneeId}
        onSelect={(assigneeId) => assigneeId && void updateTask(task, { assigneeId })}
      />
    </>
  );
}
