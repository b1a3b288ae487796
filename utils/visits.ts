import { MAX_VERIFIED_ACCURACY_M, SITE_RADIUS_M } from "@/constants/visits";
import type { Schemas, Visit } from "@/types/entities";
import { addDays } from "@/utils/company-time";
import { compareAscii } from "@/utils/compare";
import { type Coordinates, getDistanceM } from "@/utils/distance";

const ROUTE_DAY_COUNT = 28;

type VisitIdentity = Pick<
  Visit,
  "id" | "memberId" | "clientId" | "clientName" | "plannedDate" | "sequence" | "enteredAt"
>;

export type PreviousVisit = Pick<Visit, "id" | "plannedDate" | "startAt" | "outcome"> & {
  notes?: string;
};

export interface DayProgress {
  /** Both counts leave out cancelled and unplanned visits. */
  plannedCount: number;
  completedCount: number;
  unplannedCount: number;
}

/** The record that screens show for a new visit until the server has answered. */
export function buildPlannedVisit(fields: VisitIdentity & Partial<Visit>): Visit {
  return {
    revision: 0,
    receivedAt: fields.enteredAt,
    plannedTime: null,
    status: "planned",
    isUnplanned: false,
    sourceVisitId: null,
    startAt: null,
    startReceivedAt: null,
    startLat: null,
    startLng: null,
    startAccuracyM: null,
    startMocked: false,
    startDistanceM: null,
    isOffSite: null,
    endAt: null,
    endReceivedAt: null,
    outcome: null,
    rescheduledDate: null,
    notes: "",
    photoUrls: [],
    ...fields,
  };
}

/** The order of one day: started visits by start time, then the plan, then cancelled visits. */
export function compareDayVisits(first: Visit, second: Visit): number {
  const getRank = (visit: Visit): number =>
    visit.status === "cancelled" ? 2 : Number(visit.startAt === null);
  return (
    getRank(first) - getRank(second) ||
    compareAscii(first.startAt ?? "", second.startAt ?? "") ||
    first.sequence - second.sequence
  );
}

export function selectDayVisits(visits: readonly Visit[], date: string): Visit[] {
  return visits.filter((visit) => visit.plannedDate === date).sort(compareDayVisits);
}

export function getNextSequence(dayVisits: readonly Visit[]): number {
  return Math.max(0, ...dayVisits.map((visit) => visit.sequence)) + 1;
}

/** Returns the oldest visit in progress, which can be one left from an earlier date. */
export function findVisitInProgress(visits: readonly Visit[]): Visit | undefined {
  return visits.filter((visit) => visit.status === "in_progress").sort(compareDayVisits)[0];
}

export function isRemaining(visit: Visit): boolean {
  return visit.status === "planned";
}

/** Today's visits are already missed in the day's last minute. */
export function canStart(todayVisit: Visit): boolean {
  return todayVisit.status === "planned" || todayVisit.status === "missed";
}

export function calculateDayProgress(dayVisits: readonly Visit[]): DayProgress {
  const countedVisits = dayVisits.filter((visit) => visit.status !== "cancelled");
  const plannedVisits = countedVisits.filter((visit) => !visit.isUnplanned);
  return {
    plannedCount: plannedVisits.length,
    completedCount: plannedVisits.filter((visit) => visit.status === "completed").length,
    unplannedCount: countedVisits.length - plannedVisits.length,
  };
}

/** The phone's estimate, which the server's decision replaces. */
export function estimateSiteCheck(
  position: Coordinates & { accuracyM: number },
  pin: Coordinates | null,
): Pick<Visit, "startDistanceM" | "isOffSite"> {
  if (!pin || position.accuracyM > MAX_VERIFIED_ACCURACY_M) {
    return { startDistanceM: null, isOffSite: null };
  }
  const startDistanceM = getDistanceM(position, pin);
  return { startDistanceM, isOffSite: startDistanceM > SITE_RADIUS_M };
}

/** Returns the latest completed visit to the same client before `visit`, if the phone knows one. */
export function findPreviousVisit(
  visit: Visit,
  ownVisits: readonly Visit[],
  summaryVisit: Schemas["LastVisit"] | null | undefined,
): PreviousVisit | undefined {
  const candidates: PreviousVisit[] = [
    ...ownVisits.filter((own) => own.clientId === visit.clientId && own.status === "completed"),
    ...(summaryVisit ? [summaryVisit] : []),
  ];
  const isEarlier = ({ startAt, plannedDate }: PreviousVisit): boolean =>
    visit.startAt ? (startAt ?? "") < visit.startAt : plannedDate <= visit.plannedDate;
  return candidates
    .filter(isEarlier)
    .sort((first, second) => compareAscii(second.startAt ?? "", first.startAt ?? ""))[0];
}

/** The dates that a member can browse: today and the days that schedules plan ahead. */
export function listRouteDates(today: string): string[] {
  return Array.from({ length: ROUTE_DAY_COUNT }, (_, offset) => addDays(today, offset));
}
