import { type ReactElement, useState } from "react";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { DragScrollView } from "@/components/sortable/DragScrollView";
import { MemberField } from "@/components/team/MemberField";
import { Banner, Button, StackScreen, TextField } from "@/components/ui";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useScheduleActions } from "@/hooks/schedules/use-schedule-actions";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useToday } from "@/hooks/use-company-time";
import type { Schedule } from "@/types/entities";
import { addDays } from "@/utils/company-time";
import {
  getNewScheduleValues,
  getScheduleFormValues,
  type ScheduleFields,
  scheduleFormSchema,
  type SchedulePrefill,
} from "@/utils/schedules";

import { RecurrenceFields } from "./RecurrenceFields";
import { RouteField } from "./RouteField";
import { ScheduleMenu } from "./ScheduleMenu";

interface ScheduleFormProps {
  /** Absent for a new schedule. */
  schedule?: Schedule;
  prefill?: SchedulePrefill;
}

export function ScheduleForm({ schedule, prefill = {} }: ScheduleFormProps): ReactElement {
  const { createSchedule, updateSchedule } = useScheduleActions();

  const today = useToday();
  // Changes are relative to the schedule as the form opened it, so that a sync is not reverted.
  const [originalSchedule] = useState(schedule);
  const refusal = useRefusal(schedule?.id ?? "");
  const draftForm = useDraftForm({
    draftKey: `schedule/${schedule?.id ?? `new/${prefill.memberId ?? ""}/${prefill.date ?? ""}`}`,
    schema: scheduleFormSchema,
    defaultValues: originalSchedule
      ? getScheduleFormValues(originalSchedule)
      : getNewScheduleValues(prefill, today),
  });
  const { form, clearDraft } = draftForm;
  const { control, handleSubmit, formState } = form;

  function closeForm(): void {
    clearDraft();
    goBack();
  }

  async function saveSchedule(fields: ScheduleFields): Promise<void> {
    const write = originalSchedule
      ? updateSchedule(originalSchedule, fields)
      : createSchedule(fields);
    if (await write) closeForm();
  }

  return (
    <StackScreen
      title={schedule ? "Edit schedule" : "New schedule"}
      subtitle={schedule && "Changes apply from tomorrow"}
      actions={schedule && <ScheduleMenu schedule={schedule} onDeleted={closeForm} />}
      isScrollable={false}
      footer={
        <Button
          label="Save schedule"
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveSchedule)()}
        />
      }
    >
      <DragScrollView>
        {refusal ? <Banner tone="danger" message={refusal} /> : null}
        <RestoredDraftBanner draftForm={draftForm} />
        {schedule?.active === false && (
          <Banner tone="warning" icon="pause" message="Paused. It plans no visits." />
        )}
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as North loop"
          returnKeyType="done"
        />
        <MemberField control={control} name="memberId" label="Rep" />
        <RecurrenceFields control={control} firstDate={schedule ? addDays(today, 1) : today} />
        <RouteField control={control} />
      </DragScrollView>
    </StackScreen>
  );
}
