import { ACTIVE_TASK_STATUSES } from "@/constants/tasks";
import { useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useCurrentMember, useWorkspace } from "@/hooks/session/use-workspace";
import { useNow } from "@/hooks/use-company-time";
import { readData } from "@/services/api/api-client";
import type { Task } from "@/types/entities";
import { compareByDue, isClosedView, isInView, type TaskView } from "@/utils/tasks";

function getViewQuery(view: TaskView): { status?: Task["status"][]; overdue?: boolean } {
  if (view === "overdue") return { overdue: true };
  return { status: view === "active" ? [...ACTIVE_TASK_STATUSES] : [view] };
}

/** The member's own tasks come from the phone. A null `assigneeId` selects the whole team's. */
export function useTaskList(view: TaskView, assigneeId: string | null): TeamRecordsResult<Task> {
  const { api } = useWorkspace();
  const member = useCurrentMember();
  const now = useNow();
  const filters = { ...getViewQuery(view), assigneeId: assigneeId ?? undefined };
  return useRecordList(assigneeId === member.id ? "phone" : "server", {
    entity: "tasks",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/tasks", { params: { query: { ...filters, cursor } } })),
    matches: (task) => isInView(task, view, now) && (!assigneeId || task.assigneeId === assigneeId),
    compare: isClosedView(view) ? (first, second) => compareByDue(second, first) : compareByDue,
  });
}
