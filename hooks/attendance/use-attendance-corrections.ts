import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Attendance } from "@/types/entities";
import { calculateHours } from "@/utils/attendance";
import type { ManagerEntry } from "@/utils/attendance-form";
import { joinCaption } from "@/utils/caption";

interface AttendanceCorrections {
  correctSession(session: Attendance, entry: ManagerEntry): Promise<boolean>;
  addSession(entry: ManagerEntry): Promise<boolean>;
}

/** The fields that only a rep's phone fills. */
const NO_PHONE_DATA = {
  checkInLat: null,
  checkInLng: null,
  checkInAccuracyM: null,
  checkInMocked: false,
  checkOutLat: null,
  checkOutLng: null,
  checkOutReceivedAt: null,
  reportedCheckOutAt: null,
};

/** A manager's writes to attendance. Each confirms itself, and resolves to whether it was saved. */
export function useAttendanceCorrections(): AttendanceCorrections {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();
  const manager = useCurrentMember();
  const members = useRecords("members").recordsById;
  const { formatDate } = useFormatters();

  function createLabel(title: string, id: string, { memberId, date }: ManagerEntry): ItemLabel {
    return {
      title,
      detail: joinCaption([members.get(memberId)?.name, formatDate(date)]),
      correctionRoute: `/attendance/correct?id=${id}`,
    };
  }

  function deriveFields(
    entry: ManagerEntry,
    previous?: Attendance,
  ): Pick<Attendance, "status" | "hoursWorked" | "history"> {
    const correction = {
      correctedAt: outbox.getEntryTime(),
      correctedBy: manager.id,
      note: entry.correctionNote,
      previousCheckInAt: previous?.checkInAt ?? null,
      previousCheckOutAt: previous?.checkOutAt ?? null,
      previousStatus: previous?.status ?? null,
    };
    const history = [...(previous?.history ?? []), correction];
    return { status: "corrected", hoursWorked: calculateHours([entry]), history };
  }

  function correctSession(session: Attendance, entry: ManagerEntry): Promise<boolean> {
    const { checkInAt, checkOutAt, correctionNote } = entry;
    // A correction of a refused day is merged into its POST, which takes no status.
    const status = session.revision === 0 ? undefined : "corrected";
    const write = outbox.update({
      entity: "attendance",
      record: session,
      label: createLabel("Attendance correction", session.id, entry),
      payload: { checkInAt, checkOutAt, correctionNote, status },
      derivedFields: deriveFields(entry, session),
      isCorrection: true,
    });
    return reportSave(write, "Correction saved");
  }

  function addSession(entry: ManagerEntry): Promise<boolean> {
    const { memberId, checkInAt, checkOutAt, correctionNote } = entry;
    const id = createUuid();
    const enteredAt = outbox.getEntryTime();
    const times = { enteredAt, receivedAt: enteredAt };
    const write = outbox.create({
      entity: "attendance",
      label: createLabel("Added attendance day", id, entry),
      payload: { id, memberId, checkInAt, checkOutAt, correctionNote },
      record: { id, ...entry, ...times, ...NO_PHONE_DATA, ...deriveFields(entry) },
    });
    return reportSave(write, "Day added");
  }

  return { correctSession, addSession };
}
