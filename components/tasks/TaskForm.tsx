import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import {
  Button,
  ChoiceField,
  DateField,
  SelectField,
  StackScreen,
  TextField,
  TimeField,
} from "@/components/ui";
import { PRIORITY_LABELS } from "@/constants/tasks";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useMemberOptions } from "@/hooks/team/use-member-options";
import { useCompanyTime, useNow, useToday } from "@/hooks/use-company-time";
import type { Task } from "@/types/entities";
import {
  createTaskFormSchema,
  getNewTaskValues,
  getTaskFormValues,
  type TaskFields,
} from "@/utils/task-form";

const PRIORITY_OPTIONS = Object.entries(PRIORITY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Edits `task`, or creates a task without it. */
export function TaskForm({ task, assigneeId }: { task?: Task; assigneeId?: string }): ReactElement {
  const companyTime = useCompanyTime();
  const today = useToday();
  const now = useNow();
  const memberOptions = useMemberOptions();
  const { createTask, updateTask } = useTaskActions();
  // Changes are relative to the task as the form opened it, so that a sync is not reverted.
  const [originalTask] = useState(task);
  const { form, clearDraft } = useDraftForm({
    draftKey: `task/${task?.id ?? "new"}`,
    schema: createTaskFormSchema(companyTime),
    defaultValues: originalTask
      ? getTaskFormValues(originalTask, companyTime)
      : getNewTaskValues(today, assigneeId),
  });
  const { control, handleSubmit, formState, setFocus } = form;
  const [dueDate, dueTime] = useWatch({ control, name: ["dueDate", "dueTime"] });
  const isPastDue = Date.parse(companyTime.toInstant(dueDate, dueTime)) < now;

  async function saveTask(fields: TaskFields): Promise<void> {
    if (!(await (originalTask ? updateTask(originalTask, fields) : createTask(fields)))) return;
    clearDraft();
    goBack();
  }

  return (
    <StackScreen
      title={task ? "Edit task" : "New task"}
      footer={
        <Button
          label={task ? "Save task" : "Assign task"}
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveTask)()}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("description")}
      />
      <TextField
        control={control}
        name="description"
        label="Details"
        placeholder="Optional"
        multiline
      />
      <SelectField
        control={control}
        name="assigneeId"
        label="Assign to"
        placeholder="Choose a team member"
        searchPlaceholder="Search by name"
        options={memberOptions}
      />
      <DateField
        control={control}
        name="dueDate"
        label="Due date"
        hint={isPastDue ? "This time has passed, so an open task shows as overdue." : undefined}
      />
      <TimeField control={control} name="dueTime" label="Due time" />
      <ChoiceField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
    </StackScreen>
  );
}
