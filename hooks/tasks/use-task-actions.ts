import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Task } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";
import type { TaskFields } from "@/utils/task-form";

const STATUS_MESSAGES: Record<Task["status"], string> = {
  open: "Task reopened",
  in_progress: "Task started",
  done: "Task done",
  cancelled: "Task cancelled",
};

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface TaskActions {
  createTask(fields: TaskFields): Promise<boolean>;
  updateTask(task: Task, fields: Partial<TaskFields>): Promise<boolean>;
  setStatus(task: Task, status: Task["status"]): Promise<boolean>;
}

function createFormLabel(title: string, id: string, taskTitle: string): ItemLabel {
  return { title, detail: taskTitle, correctionRoute: `/tasks/${id}/edit` };
}

export function useTaskActions(): TaskActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const members = useRecords("members").recordsById;
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();
  const getName = (memberId: string): string => members.get(memberId)?.name ?? "a colleague";

  function createTask(fields: TaskFields): Promise<boolean> {
    const payload = { ...fields, id: createUuid() };
    const record: Omit<Task, "revision"> = {
      ...payload,
      companyId: member.companyId,
      assigneeName: getName(fields.assigneeId),
      assignerId: member.id,
      assignerName: member.name,
      status: "open",
      enteredAt: outbox.getEntryTime(),
      closedAt: null,
      comments: [],
    };
    const label = createFormLabel("New task", payload.id, fields.title);
    return reportSave(
      outbox.create({ entity: "tasks", label, payload, record }),
      `Assigned to ${record.assigneeName}`,
    );
  }

  async function updateTask(task: Task, fields: Partial<TaskFields>): Promise<boolean> {
    const payload = getChangedFields<Partial<TaskFields>>(task, fields);
    if (Object.keys(payload).length === 0) return true;
    const assigneeName = payload.assigneeId && getName(payload.assigneeId);
    const write = outbox.update({
      entity: "tasks",
      label: createFormLabel("Task details", task.id, fields.title ?? task.title),
      record: task,
      payload,
      derivedFields: assigneeName ? { assigneeName } : {},
      isCorrection: true,
    });
    return reportSave(write, assigneeName ? `Reassigned to ${assigneeName}` : "Task saved");
  }

  function writeStatus(task: Task, status: Task["status"]): Promise<void> {
    const label = { title: STATUS_MESSAGES[status], detail: task.title };
    return outbox.update({ entity: "tasks", label, record: task, payload: { status } });
  }

  function setStatus(task: Task, status: Task["status"]): Promise<boolean> {
    const undo = (): void => void reportSave(writeStatus(task, task.status), "Change undone");
    return reportSave(writeStatus(task, status), STATUS_MESSAGES[status], undo);
  }

  return { createTask, updateTask, setStatus };
}
