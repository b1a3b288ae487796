import type { ReactElement } from "react";

import { NoticeCard } from "@/components/sync/NoticeCard";
import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import { Banner, StackScreen } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useSyncActions } from "@/hooks/sync/use-sync-actions";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import type { Task } from "@/types/entities";
import { canEditTask } from "@/utils/tasks";

import { TaskMenu } from "./TaskMenu";
import { TaskStatusButtons } from "./TaskStatusButtons";
import { TaskSummary } from "./TaskSummary";
import { TaskThread } from "./TaskThread";

interface TaskDetailProps {
  task: Task;
  onRefresh: () => unknown;
}

export function TaskDetail({ task, onRefresh }: TaskDetailProps): ReactElement {
  const member = useCurrentMember();
  const refusal = useRefusal(task.id);
  const notices = useSyncStatus().notices.filter(({ recordId }) => recordId === task.id);
  const { dismissNotice } = useSyncActions();
  return (
    <StackScreen
      title="Task"
      actions={canEditTask(member, task) && <TaskMenu task={task} />}
      footer={<TaskStatusButtons task={task} />}
      onRefresh={onRefresh}
    >
      <OfflineRecordBanner ownerId={task.assigneeId} />
      {refusal && <Banner tone="danger" message={refusal} />}
      {notices.map((notice) => (
        <NoticeCard
          key={notice.id}
          notice={notice}
          onDismiss={() => void dismissNotice(notice.id)}
        />
      ))}
      <TaskSummary task={task} />
      <TaskThread task={task} />
    </StackScreen>
  );
}
