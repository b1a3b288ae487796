import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { ChoiceField, DateField, SelectField, TextField, TimeField } from "@/components/ui";
import { PRIORITY_LABELS } from "@/constants/tasks";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useTaskActions } from "@/hooks/tasks/use-task-actions";
import { useMemberOptions } from "@/hooks/team/use-member-options";
import { useCompanyTime, useNow, useToday } from "@/hooks/use-company-time";
import type { Task } from "@/types/entities";
import { createTaskFormSchema, getNewTaskValues, getTaskFormValues } from "@/utils/task-form";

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
  const draftForm = useDraftForm({
    draftKey: `task/${task?.id ?? "new"}`,
    schema: createTaskFormSchema(companyTime),
    defaultValues: originalTask
      ? getTaskFormValues(originalTask, companyTime)
      : getNewTaskValues(today, assigneeId),
  });
  const { control, setFocus } = draftForm.form;
  const [dueDate, dueTime] = useWatch({ control, name: ["dueDate", "dueTime"] });
  const isPastDue = Date.parse(companyTime.toInstant(dueDate, dueTime)) < now;

  return (
    <DraftFormScreen
      title={task ? "Edit task" : "New task"}
      draftForm={draftForm}
      recordId={task?.id}
      submitLabel={task ? "Save task" : "Assign task"}
      onSave={(fields) => (originalTask ? updateTask(originalTask, fields) : createTask(fields))}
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
    </DraftFormScreen>
  );
}
