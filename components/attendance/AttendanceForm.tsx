import type { ReactElement } from "react";

import { MemberField } from "@/components/team/MemberField";
import { Banner, Button, DateField, StackScreen, TextField, TimeField } from "@/components/ui";
import {
  useAttendanceForm,
  type AttendanceFormSubject,
} from "@/hooks/attendance/use-attendance-form";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";

/** Corrects a session, or adds one that was never recorded. */
export function AttendanceForm(subject: AttendanceFormSubject): ReactElement {
  const { session } = subject;
  const { control, isSubmitting, submit } = useAttendanceForm(subject);
  const { formatDate } = useFormatters();
  const today = useToday();

  const member = useRecords("members").recordsById.get(session?.memberId ?? "");

  return (
    <StackScreen
      title={session ? "Correct times" : "Add a day"}
      subtitle={
        session
          ? joinCaption([member?.name, formatDate(session.date, "medium")])
          : "For work that wasn't recorded"
      }
      footer={
        <Button
          label={session ? "Save correction" : "Add day"}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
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
        placeholder={session ? "Forgot to check out" : "Phone was out of battery"}
        hint="The rep sees your reason in the record's history."
        multiline
      />
    </StackScreen>
  );
}
