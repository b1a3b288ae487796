import type { Position } from "@/adapters/location";
import type { Workspace } from "@/services/workspace";
import type { Attendance, Visit } from "@/types/entities";
import { findOpenSession } from "@/utils/attendance";
import { getPin } from "@/utils/client-search";
import {
  buildPlannedVisit,
  canStart,
  estimateSiteCheck,
  findVisitInProgress,
  getNextSequence,
  selectDayVisits,
} from "@/utils/visits";

/** With no `id`, the client's next visit on today's plan starts, or else an unplanned one. */
export type StartTarget = Pick<Visit, "clientId" | "clientName"> & { id?: string };

interface StartContext {
  enteredAt: string;
  date: string;
  dayVisits: Visit[];
  /** A start requires that this is undefined. */
  visitInProgress: Visit | undefined;
  /** A start requires that this is defined. */
  openSession: Attendance | undefined;
}

export async function readStartContext(workspace: Workspace): Promise<StartContext> {
  const { records, outbox, memberId } = workspace;
  await Promise.all([records.load("visits"), records.load("attendance"), records.load("clients")]);
  const isOwn = (record: { memberId: string }): boolean => record.memberId === memberId;
  const visits = records.getSnapshot("visits").records.filter(isOwn);
  const enteredAt = outbox.getEntryTime();
  const date = workspace.getCompanyTime().getDate(enteredAt);
  return {
    enteredAt,
    date,
    dayVisits: selectDayVisits(visits, date),
    visitInProgress: findVisitInProgress(visits),
    openSession: findOpenSession(records.getSnapshot("attendance").records.filter(isOwn), date),
  };
}

/**
 * Resolves to the visit's id, or to null when a requirement of `StartContext` is not met. A planned
 * visit that has left today's plan since the user chose it starts as an unplanned visit.
 */
export async function startVisit(
  workspace: Workspace,
  { id: plannedId, clientId, clientName }: StartTarget,
  position: Position,
  createUuid: () => string,
): Promise<string | null> {
  const { records, outbox, memberId } = workspace;
  const { enteredAt, date, dayVisits, visitInProgress, openSession } =
    await readStartContext(workspace);
  if (visitInProgress || !openSession) return null;

  const { lat, lng, accuracyM, mocked } = position;
  const start = { at: enteredAt, lat, lng, accuracyM, mocked };
  const client = records.getSnapshot("clients").recordsById.get(clientId);
  const derivedFields = {
    status: "in_progress",
    plannedDate: date,
    startAt: enteredAt,
    startLat: lat,
    startLng: lng,
    startAccuracyM: accuracyM,
    startMocked: mocked,
    ...estimateSiteCheck(position, client ? getPin(client) : null),
  } satisfies Partial<Visit>;
  const earlierVisitIds = dayVisits.filter((visit) => visit.startAt).map((visit) => visit.id);
  const options = {
    entity: "visits" as const,
    label: { title: "Visit start", detail: clientName },
    enteredAt,
    // The server refuses a start that arrives before the check-in or an earlier visit's end.
    dependsOn: [openSession.id, ...earlierVisitIds],
  };

  const plannedVisit = dayVisits
    .filter(canStart)
    .find((visit) => (plannedId ? visit.id === plannedId : visit.clientId === clientId));
  if (plannedVisit) {
    await outbox.update({ ...options, record: plannedVisit, payload: { start }, derivedFields });
    return plannedVisit.id;
  }
  const id = createUuid();
  const identity = { id, clientId, clientName, memberId, enteredAt };
  const sequence = getNextSequence(dayVisits);
  const record = buildPlannedVisit({ ...identity, ...derivedFields, sequence, isUnplanned: true });
  await outbox.create({ ...options, record, payload: { id, clientId, start } });
  return id;
}
