import type { Invitation, Member } from "@/types/entities";

/** Only admins see the work of such a rep. */
export function isUnassignedRep({ role, active, managerId }: Member): boolean {
  return role === "rep" && active && managerId === null;
}

export function listDirectReports(members: readonly Member[], managerId: string): Member[] {
  return members.filter((member) => member.active && member.managerId === managerId);
}

/** Returns the members who can manage `memberId` without forming a reporting cycle. */
export function listPossibleManagers(members: readonly Member[], memberId?: string): Member[] {
  const teamIds = new Set(memberId ? [memberId] : []);
  // Iterating a Set also visits the ids that are added meanwhile.
  for (const teamMemberId of teamIds) {
    listDirectReports(members, teamMemberId).forEach(({ id }) => teamIds.add(id));
  }
  return members.filter(({ id, role, active }) => active && role !== "rep" && !teamIds.has(id));
}

export function isInvitationExpired({ expiresAt }: Invitation, nowMs: number): boolean {
  return Date.parse(expiresAt) <= nowMs;
}
