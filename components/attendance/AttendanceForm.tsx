import type { ReactElement } from "react";

import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { MemberField } from "@/components/team/MemberField";
import { Banner, DateField, TextField, TimeField } from "@/components/ui";
import { useAttendanceCorrections } from "@/hooks/attendance/use-attendance-corrections";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useRecords } from "@/hooks/records/use-records";
import { useAppServices } from "@/hooks/use-app-services";
import { useCompanyTime, useFormatters, useToday } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { createAttendanceFormSchema } from "@/utils/attendance-form";
import { joinCaption } from "@/utils/caption";

interface AttendanceFormProps {
  /** The session to correct. Without it, the form adds one that was never recorded. */
  session?: Attendance;
  memberId: string;
  date: string;
}

export function AttendanceForm({ session, memberId, date }: AttendanceFormProps): ReactElement {
  const { clock } = useAppServices();
  const companyTime = useCompanyTime();
  const { formatDate } = useFormatters();
  const today = useToday();
  const member = useRecords("members").recordsById.get(memberId);
  const { correctSession, addSession } = useAttendanceCorrections();
  const draftForm = useDraftForm({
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
  const { control } = draftForm.form;

  return (
    <DraftFormScreen
      title={session ? "Correct times" : "Add a day"}
      subtitle={
        session
          ? joinCaption([member?.name, formatDate(date, "medium")])
          : "For work that wasn't recorded"
      }
      draftForm={draftForm}
      recordId={session?.id}
      submitLabel={session ? "Save correction" : "Add day"}
      onSave={(entry) => (session ? correctSession(session, entry) : addSession(entry))}
    >
      {session?.status === "open" && (
        <Banner tone="warning" message="This rep is still checked in. Saving checks them out." />
      )}
      {!session && (
        <>
          <MemberField control={control} name="memberId" label="Rep" />
          <DateField control={control} name="date" label="Date" maxDate={today} />
        </>
      )}
      <TimeField control={control} name="checkInTime" label="Check-in" />
      <TimeField control={control} name="checkOutTime" label="Check-out" suggestedTime="17:00" />
      <TextField
        control={control}
        name="note"
        label="Reason"
        placeholder={
          session ? "For example, forgot to check out" : "For example, the battery ran out"
        }
        hint="The rep sees your reason in the record's history."
        multiline
      />
    </DraftFormScreen>
  );
}
