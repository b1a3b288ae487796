import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Icon, ListRow, StatusChip } from "@/components/ui";
import { TASK_STATE_STYLES } from "@/constants/tasks";
import { spacing } from "@/constants/theme";
import { useDueText } from "@/hooks/tasks/use-due-text";
import type { Task } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { getTaskState, isActiveTask } from "@/utils/tasks";

interface TaskRowProps {
  task: Task;
  nowMs: number;
  showsAssignee?: boolean;
}

export function TaskRow({ task, nowMs, showsAssignee = false }: TaskRowProps): ReactElement {
  const dueText = useDueText(task, nowMs);
  const state = getTaskState(task, nowMs);
  const { label, tone, icon } = TASK_STATE_STYLES[state];
  const isUrgent = task.priority === "high" && isActiveTask(task);
  const details = [
    showsAssignee && task.assigneeName,
    task.comments.length > 0 && formatCount(task.comments.length, "comment"),
  ].filter(Boolean);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={task.title}
      subtitle={dueText}
      trailing={state === "open" ? undefined : <StatusChip label={label} tone={tone} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      {details.length > 0 && <AppText variant="caption">{details.join(" · ")}</AppText>}
      {isUrgent && (
        <View style={styles.priority}>
          <Icon name="flag-outline" size={14} color="warning" />
          <AppText variant="chip" color="warning">
            High priority
          </AppText>
        </View>
      )}
      <UnsentChip id={task.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  priority: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
