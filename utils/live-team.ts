import type { Member, Schemas } from "@/types/entities";
import { getFreshness, type Freshness } from "@/utils/freshness";
import { filterByQuery } from "@/utils/search-text";

export type LivePosition = Schemas["LivePosition"];

export interface Presence extends LivePosition {
  ageMs: number;
  freshness: Freshness;
}

/** A member on the Live Map. `presence` is null while they are off duty. */
export interface LiveRep {
  member: Member;
  presence: Presence | null;
}

export type DutyFilter = "onDuty" | "noRecentUpdate" | "offDuty";

const DUTY_PREDICATES: Record<DutyFilter, (rep: LiveRep) => boolean> = {
  onDuty: ({ presence }) => presence !== null,
  noRecentUpdate: ({ presence }) => presence !== null && presence.freshness !== "fresh",
  offDuty: ({ presence }) => presence === null,
};

/** Returns `candidate` only if it is later than `current`, because pings can arrive out of order. */
export function pickNewerPosition(
  current: LivePosition | undefined,
  candidate: LivePosition,
): LivePosition {
  return current && Date.parse(current.at) >= Date.parse(candidate.at) ? current : candidate;
}

/** Every rep in `members` is listed. A manager or an admin is listed only while checked in. */
export function listLiveReps(
  members: readonly Member[],
  positions: readonly LivePosition[],
  now: number,
): LiveRep[] {
  const positionsByMemberId = new Map(positions.map((position) => [position.memberId, position]));
  return members.flatMap((member): LiveRep[] => {
    const position = positionsByMemberId.get(member.id);
    if (!position) return member.role === "rep" ? [{ member, presence: null }] : [];
    const ageMs = now - Date.parse(position.at);
    return [{ member, presence: { ...position, ageMs, freshness: getFreshness(ageMs) } }];
  });
}

export function filterByDuty(reps: readonly LiveRep[], filter: DutyFilter): LiveRep[] {
  return reps.filter(DUTY_PREDICATES[filter]);
}

export function filterByName(reps: readonly LiveRep[], query: string): readonly LiveRep[] {
  return filterByQuery(reps, query, ({ member }) => member.name);
}
