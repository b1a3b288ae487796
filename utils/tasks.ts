import { ACTIVE_TASK_STATUSES, type TaskState } from "@/constants/tasks";
import type { Member, Task } from "@/types/entities";
import { type CompanyTime, countDaysBetween } from "@/utils/company-time";
import { compareAscii } from "@/utils/compare";
import type { Formatters } from "@/utils/formatters";

export type TaskView = "active" | TaskState;

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: "yesterday",
  0: "today",
  1: "tomorrow",
};

export function isActiveTask({ status }: Task): boolean {
  return ACTIVE_TASK_STATUSES.includes(status);
}

export function isOverdue(task: Task, nowMs: number): boolean {
  return isActiveTask(task) && Date.parse(task.due) < nowMs;
}

export function getTaskState(task: Task, nowMs: number): TaskState {
  return isOverdue(task, nowMs) ? "overdue" : task.status;
}

/** The assignee of someone else's task, also a manager, may only change its status. */
export function canEditTask(member: Member, task: Task): boolean {
  return task.assignerId === member.id || (member.role !== "rep" && task.assigneeId !== member.id);
}

export function isInView(task: Task, view: TaskView, nowMs: number): boolean {
  if (view === "active") return isActiveTask(task);
  return view === "overdue" ? isOverdue(task, nowMs) : task.status === view;
}

export function isClosedView(view: TaskView): boolean {
  return view === "done" || view === "cancelled";
}

export function compareByDue(first: Task, second: Task): number {
  return compareAscii(first.due, second.due) || compareAscii(first.id, second.id);
}

/** Formats a due time to follow the word "Due": "yesterday, 17:00", "Fri 15 Jan, 17:00". */
export function formatDue(
  due: string,
  today: string,
  companyTime: CompanyTime,
  { formatDate, formatTime }: Formatters,
): string {
  const date = companyTime.getDate(due);
  const style = date.slice(0, 4) === today.slice(0, 4) ? "medium" : "withYear";
  const day = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatDate(date, style);
  return `${day}, ${formatTime(due)}`;
}
