import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Icon, ListRow, StatusChip } from "@/components/ui";
import { TASK_STATE_STYLES } from "@/constants/tasks";
import { spacing } from "@/constants/theme";
import { useDueText } from "@/hooks/tasks/use-due-text";
import { useLayout } from "@/hooks/theme/use-layout";
import type { Task } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { getTaskState, isActiveTask } from "@/utils/tasks";

interface TaskRowProps {
  task: Task;
  nowMs: number;
  showsAssignee?: boolean;
}

export function TaskRow({ task, nowMs, showsAssignee = false }: TaskRowProps): ReactElement {
  const { isNarrow } = useLayout();
  const dueText = useDueText(task, nowMs);
  const state = getTaskState(task, nowMs);
  const { label, tone, icon } = TASK_STATE_STYLES[state];
  const isUrgent = task.priority === "high" && isActiveTask(task);
  const commentCount = task.comments.length;
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={tone}
      title={task.title}
      subtitle={dueText}
      trailing={state === "open" ? undefined : <StatusChip label={label} tone={tone} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      {(showsAssignee || isUrgent || commentCount > 0) && (
        <View style={styles.details}>
          {showsAssignee && <AppText variant="caption">{task.assigneeName}</AppText>}
          {isUrgent && (
            <View accessible role="img" aria-label="High priority" style={styles.marker}>
              <Icon name="flag" size={14} color="warning" />
              <AppText variant="chip" color="warning">
                High
              </AppText>
            </View>
          )}
          {commentCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={formatCount(commentCount, "comment")}
              style={styles.marker}
            >
              <Icon name="comment-outline" size={14} color="textSecondary" />
              <AppText variant="caption">{commentCount}</AppText>
            </View>
          )}
        </View>
      )}
      <UnsentChip id={task.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  marker: { flexDirection: "row", alignItems: "center", gap: 2 },
});
