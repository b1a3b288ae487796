import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Avatar, Card, Divider, ListRow, StatusChip } from "@/components/ui";
import { PRIORITY_LABELS, TASK_STATE_STYLES } from "@/constants/tasks";
import { spacing } from "@/constants/theme";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useDueText } from "@/hooks/tasks/use-due-text";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters, useNow } from "@/hooks/use-company-time";
import type { Task } from "@/types/entities";
import { isActiveTask, isOverdue } from "@/utils/tasks";

export function TaskSummary({ task }: { task: Task }): ReactElement {
  const member = useCurrentMember();
  const { isStacked } = useLayout();
  const now = useNow();
  const { formatDateTime } = useFormatters();
  const dueText = useDueText(task, now);
  const { label, tone } = TASK_STATE_STYLES[task.status];
  const isPastDue = isOverdue(task, now);
  const closedAt = isActiveTask(task) ? null : task.closedAt;
  const isMine = task.assigneeId === member.id;
  const assignerName = task.assignerId === member.id ? "you" : task.assignerName;
  return (
    <Card style={styles.card}>
      <View style={styles.chips}>
        <StatusChip label={label} tone={tone} />
        {isPastDue && <StatusChip label="Overdue" tone="danger" />}
        {task.priority !== "normal" && (
          <StatusChip
            icon="flag-outline"
            label={`${PRIORITY_LABELS[task.priority]} priority`}
            tone={task.priority === "high" ? "warning" : "neutral"}
          />
        )}
        <UnsentChip id={task.id} />
      </View>
      <AppText role="heading" variant="heading">
        {task.title}
      </AppText>
      {task.description !== "" && (
        <AppText color="textSecondary" selectable>
          {task.description}
        </AppText>
      )}
      <View>
        <Divider />
        <ListRow
          icon="calendar-clock-outline"
          tone={isPastDue ? "danger" : "info"}
          title={dueText}
          subtitle={closedAt ? `${label} ${formatDateTime(closedAt)}` : undefined}
        />
        <Divider />
        <ListRow
          leading={
            !isStacked && <Avatar name={isMine ? task.assignerName : task.assigneeName} size={40} />
          }
          title={isMine ? `Assigned by ${assignerName}` : task.assigneeName}
          subtitle={isMine ? formatDateTime(task.enteredAt) : `Assigned by ${assignerName}`}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
