import { type ReactElement, useState } from "react";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { DragScrollView } from "@/components/sortable/DragScrollView";
import { MemberField } from "@/components/team/MemberField";
import { Banner, Button, StackScreen, TextField } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useScheduleActions } from "@/hooks/schedules/use-schedule-actions";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useToday } from "@/hooks/use-company-time";
import type { Schedule } from "@/types/entities";
import { addDays } from "@/utils/company-time";
import { getScheduleFormValues, type ScheduleFields, scheduleFormSchema } from "@/utils/schedules";

import { RecurrenceFields } from "./RecurrenceFields";
import { RouteField } from "./RouteField";
import { ScheduleMenu } from "./ScheduleMenu";

interface ScheduleFormProps {
  /** Absent for a new schedule. */
  schedule?: Schedule;
  /** The rep that a new schedule starts with. */
  memberId?: string;
}

export function ScheduleForm({ schedule, memberId = "" }: ScheduleFormProps): ReactElement {
  const { createSchedule, updateSchedule } = useScheduleActions();

  const showToast = useToast();
  const today = useToday();
  // Changes are relative to the schedule as the form opened it, so that a sync is not reverted.
  const [originalSchedule] = useState(schedule);
  const refusal = useRefusal(schedule?.id ?? "");
  const draftForm = useDraftForm({
    draftKey: `schedule/${schedule?.id ?? `new/${memberId}`}`,
    schema: scheduleFormSchema,
    defaultValues: getScheduleFormValues(originalSchedule, { memberId, startDate: today }),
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

  // The form is longer than the screen, so the invalid field can be out of view.
  const submitForm = handleSubmit(saveSchedule, (errors) =>
    showToast(Object.values(errors)[0]?.message ?? "Check the form.", { tone: "error" }),
  );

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
          onPress={() => void submitForm()}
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
