import { z } from "zod";

import type { Task } from "@/types/entities";
import { addDays, type CompanyTime } from "@/utils/company-time";
import { createTextSchema } from "@/utils/text-schemas";

const DEFAULT_DUE_TIME = "17:00";

const taskFormSchema = z.object({
  title: createTextSchema(120).min(1, "Say what needs doing."),
  description: createTextSchema(2000),
  assigneeId: z.string().min(1, "Choose who will do this task."),
  dueDate: z.iso.date("Choose a date."),
  dueTime: z.iso.time("Choose a time."),
  priority: z.enum(["low", "normal", "high"]),
});

type TaskFormValues = z.input<typeof taskFormSchema>;

export type TaskFields = Pick<Task, "title" | "description" | "assigneeId" | "due" | "priority">;

export function createTaskFormSchema(
  companyTime: CompanyTime,
): z.ZodType<TaskFields, TaskFormValues> {
  return taskFormSchema.transform(({ dueDate, dueTime, ...fields }) => ({
    ...fields,
    due: companyTime.toInstant(dueDate, dueTime),
  }));
}

export function getNewTaskValues(today: string, assigneeId = ""): TaskFormValues {
  return {
    title: "",
    description: "",
    assigneeId,
    dueDate: addDays(today, 1),
    dueTime: DEFAULT_DUE_TIME,
    priority: "normal",
  };
}

export function getTaskFormValues(task: Task, companyTime: CompanyTime): TaskFormValues {
  const { title, description, assigneeId, priority, due } = task;
  const [dueDate, dueTime] = [companyTime.getDate(due), companyTime.getTime(due)];
  return { title, description, assigneeId, priority, dueDate, dueTime };
}
