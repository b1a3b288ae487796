import { z } from "zod";

import type { CompanyTime } from "@/utils/company-time";

const MAX_NOTE_LENGTH = 2000;

const fieldsSchema = z.object({
  memberId: z.string().min(1, "Choose a rep."),
  date: z.iso.date("Choose a date."),
  checkInTime: z.string().min(1, "Choose the check-in time."),
  checkOutTime: z.string().min(1, "Choose the check-out time."),
  note: z
    .string()
    .trim()
    .min(1, "Enter a reason.")
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export type AttendanceFormValues = z.input<typeof fieldsSchema>;

/** A session as a manager states it. Both times are whole minutes, as the form shows them. */
export interface ManagerEntry {
  memberId: string;
  date: string;
  checkInAt: string;
  checkOutAt: string;
  correctionNote: string;
}

interface SchemaOptions {
  companyTime: CompanyTime;
  getNow(): number;
  /** The corrected session's check-out. Left unchanged, it keeps its date, even past midnight. */
  previousCheckOutAt: string | null;
}

export function createAttendanceFormSchema({
  companyTime: { getDate, getTime, toInstant },
  getNow,
  previousCheckOutAt,
}: SchemaOptions): z.ZodType<ManagerEntry, AttendanceFormValues> {
  return fieldsSchema.transform(({ memberId, date, checkInTime, checkOutTime, note }, context) => {
    const isCheckOutKept = previousCheckOutAt && getTime(previousCheckOutAt) === checkOutTime;
    const checkInAt = toInstant(date, checkInTime);
    const checkOutAt = toInstant(isCheckOutKept ? getDate(previousCheckOutAt) : date, checkOutTime);

    const path = ["checkOutTime"];
    if (Date.parse(checkOutAt) < Date.parse(checkInAt)) {
      context.addIssue({ code: "custom", path, message: "Check-out can't be before check-in." });
    } else if (Date.parse(checkOutAt) > getNow()) {
      context.addIssue({ code: "custom", path, message: "Check-out can't be in the future." });
    }
    return { memberId, date, checkInAt, checkOutAt, correctionNote: note };
  });
}
