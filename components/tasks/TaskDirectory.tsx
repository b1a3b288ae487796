import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, DataList, FilterChip, FloatingButton, StackScreen } from "@/components/ui";
import { TASK_STATE_STYLES } from "@/constants/tasks";
import { useListState } from "@/hooks/records/use-list-state";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTaskList } from "@/hooks/tasks/use-task-list";
import { useCompanyTime, useNow } from "@/hooks/use-company-time";
import type { Task } from "@/types/entities";
import { countDaysBetween } from "@/utils/company-time";
import { isClosedView, isOverdue, type TaskView } from "@/utils/tasks";

import { TaskRow } from "./TaskRow";

const VIEWS: readonly TaskView[] = [
  "active",
  "overdue",
  "open",
  "in_progress",
  "done",
  "cancelled",
];

function getViewLabel(view: TaskView): string {
  return view === "active" ? "To do" : TASK_STATE_STYLES[view].label;
}

/** A rep's own tasks, or those of a manager's team. */
export function TaskDirectory({ initialAssigneeId }: { initialAssigneeId?: string }): ReactElement {
  const member = useCurrentMember();
  const isManager = member.role !== "rep";
  const now = useNow();
  const { getDate } = useCompanyTime();
  const [view, setView] = useState<TaskView>("active");
  const [assigneeId, setAssigneeId] = useState(initialAssigneeId ?? null);
  const listState = useListState(useTaskList(view, isManager ? assigneeId : member.id));
  const isFiltered = view !== "active" || (isManager && assigneeId !== null);
  const isEmpty = !isFiltered && !listState.isLoading && listState.items.length === 0;
  const newTaskAction = {
    label: "New task",
    onPress: () =>
      router.push({ pathname: "/tasks/new", params: assigneeId ? { assigneeId } : {} }),
  };

  function clearFilters(): void {
    setView("active");
    setAssigneeId(null);
  }

  function getSectionTitle(task: Task): string {
    if (isOverdue(task, now)) return "Past due";
    return ["Today", "Tomorrow"][countDaysBetween(getDate(now), getDate(task.due))] ?? "Later";
  }

  return (
    <StackScreen
      title="Tasks"
      subtitle={isManager ? "Your team's tasks" : "Assigned to you"}
      isScrollable={false}
      toolbar={
        <ChipRow>
          {isManager && <MemberFilterChip memberId={assigneeId} onChange={setAssigneeId} />}
          {VIEWS.map((option) => (
            <FilterChip
              key={option}
              label={getViewLabel(option)}
              isSelected={option === view}
              onPress={() => setView(option)}
            />
          ))}
        </ChipRow>
      }
      floatingAction={isManager && !isEmpty && <FloatingButton {...newTaskAction} />}
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load the tasks"
        getKey={({ id }) => id}
        renderItem={(task) => <TaskRow task={task} nowMs={now} showsAssignee={isManager} />}
        getSectionTitle={isClosedView(view) ? undefined : getSectionTitle}
        scrollResetKey={`${view}/${assigneeId}`}
        header={<SyncBanner isDataAgeShown={listState.offlineAge !== null} />}
        empty={{
          icon: "clipboard-check-outline",
          title: "No tasks to do",
          message: isManager
            ? "Give someone a task, then follow its progress here."
            : "Tasks from your manager appear here and on Today.",
          action: isManager ? newTaskAction : undefined,
        }}
        noMatch={
          isFiltered ? { message: "No task fits these filters.", onClear: clearFilters } : undefined
        }
      />
    </StackScreen>
  );
}
