import type { Control } from "react-hook-form";

import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useAppServices } from "@/hooks/use-app-services";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import {
  createAttendanceFormSchema,
  type AttendanceFormValues,
  type ManagerEntry,
} from "@/utils/attendance-form";

import { useAttendanceCorrections } from "./use-attendance-corrections";

/** The session to correct, or the initial member and date of a day to add. */
export type AttendanceFormSubject =
  { session: Attendance } | { session?: undefined; memberId: string; date: string };

interface AttendanceForm {
  control: Control<AttendanceFormValues, unknown, ManagerEntry>;
  isSubmitting: boolean;
  submit(): void;
}

export function useAttendanceForm(subject: AttendanceFormSubject): AttendanceForm {
  const { session } = subject;
  const { memberId, date } = subject.session ? subject.session : subject;
  const { clock } = useAppServices();
  const companyTime = useCompanyTime();
  const reportSave = useSaveFeedback();
  const { correctSession, addSession } = useAttendanceCorrections();
  const { form, clearDraft } = useDraftForm({
    draftKey: `attendance/${session?.id ?? `new/${memberId}/${date}`}`,
    schema: createAttendanceFormSchema({
      companyTime,
      getNow: () => clock.now(),
      previousCheckOutAt: session?.checkOutAt ?? null,
    }),
    defaultValues: {
      memberId,
      date,
      checkInTime: session ? companyTime.getTime(session.checkInAt) : "",
      checkOutTime: session?.checkOutAt ? companyTime.getTime(session.checkOutAt) : "",
      note: "",
    },
  });

  async function saveEntry(entry: ManagerEntry): Promise<void> {
    const write = session ? correctSession(session, entry) : addSession(entry);
    if (!(await reportSave(write, session ? "Correction saved" : "Day added"))) return;
    clearDraft();
    goBack();
  }

  return {
    control: form.control,
    isSubmitting: form.formState.isSubmitting,
    submit: form.handleSubmit(saveEntry),
  };
}
