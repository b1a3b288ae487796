import type { VisitOutcome } from "@/constants/visits";
import type { RecordChange } from "@/services/outbox/outbox-item";
import { submitNotesDraft } from "@/services/visits/visit-notes";
import type { Workspace } from "@/services/workspace";
import type { Schemas, Visit } from "@/types/entities";
import { buildPlannedVisit, getNextSequence, selectDayVisits } from "@/utils/visits";

export interface VisitEnding {
  outcome: VisitOutcome;
  /** Required when `outcome` is "rescheduled". */
  nextVisit?: Schemas["NextVisit"];
}

/** A visit left overnight ends with that day's attendance, so that the night is not counted. */
async function chooseEndTime(workspace: Workspace, visit: Visit, now: string): Promise<string> {
  const today = workspace.getCompanyTime().getDate(now);
  if (visit.plannedDate >= today) return now;
  await workspace.records.load("attendance");
  const startAt = visit.startAt ?? now;
  const checkOutTimes = workspace.records
    .getSnapshot("attendance")
    .records.filter(
      ({ memberId, date }) => memberId === visit.memberId && date === visit.plannedDate,
    )
    .flatMap(({ checkOutAt }) => (checkOutAt && checkOutAt > startAt ? [checkOutAt] : []));
  return checkOutTimes.sort()[0] ?? startAt;
}

/** Writes any typed notes, then the end and a rescheduled visit as one item. */
export async function endVisit(
  workspace: Workspace,
  visit: Visit,
  { outcome, nextVisit }: VisitEnding,
): Promise<void> {
  const { outbox, records } = workspace;
  const { id, memberId, clientId, clientName } = visit;
  await submitNotesDraft(workspace, visit);
  const enteredAt = outbox.getEntryTime();
  const endAt = await chooseEndTime(workspace, visit, enteredAt);
  const rescheduledDate = nextVisit?.plannedDate ?? null;
  const fields = { status: "completed", endAt, outcome, rescheduledDate } satisfies Partial<Visit>;
  const changes: RecordChange[] = [{ entity: "visits", id, op: "update", fields }];
  if (nextVisit) {
    const { records: visits } = records.getSnapshot("visits");
    const sequence = getNextSequence(selectDayVisits(visits, nextVisit.plannedDate));
    const identity = { ...nextVisit, memberId, clientId, clientName, sequence, enteredAt };
    changes.push({
      entity: "visits",
      id: nextVisit.id,
      op: "create",
      fields: { ...buildPlannedVisit(identity) },
    });
  }
  await outbox.runAction({
    entity: "visits",
    label: { title: "Visit outcome", detail: clientName },
    enteredAt,
    recordId: id,
    path: `/visits/${id}/end`,
    payload: { endAt, outcome, nextVisit } satisfies Schemas["VisitEnd"],
    changes,
  });
}
