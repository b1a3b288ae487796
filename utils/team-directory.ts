import type { Role } from "@/constants/roles";
import type { Invitation, Member } from "@/types/entities";

import { compareText } from "./compare";
import { filterByQuery } from "./search-text";
import { isUnassignedRep } from "./team";

export type TeamFilter = "everyone" | "unassigned" | "invited" | "deactivated";

export type TeamEntry = { section: string; id: string } & (
  { member: Member } | { invitation: Invitation }
);

const SECTION_TITLES: Record<Role, string> = {
  admin: "Admins",
  manager: "Managers",
  rep: "Sales reps",
};
const ROLE_ORDER: readonly Role[] = ["admin", "manager", "rep"];

function createMemberEntries(section: string, members: readonly Member[]): TeamEntry[] {
  return members.map((member) => ({ section, id: member.id, member }));
}

/** Returns the rows that each filter lists. `members` must be in order of name. */
export function groupTeamEntries(
  members: readonly Member[],
  invitations: readonly Invitation[],
): Record<TeamFilter, TeamEntry[]> {
  const invited = [...invitations]
    .sort((first, second) => compareText(first.email, second.email))
    .map((invitation) => ({ section: "Invited", id: invitation.id, invitation }));
  const activeEntries = ROLE_ORDER.flatMap((role) =>
    createMemberEntries(
      SECTION_TITLES[role],
      members.filter((member) => member.active && member.role === role),
    ),
  );
  return {
    everyone: [...invited, ...activeEntries],
    unassigned: createMemberEntries("Without a manager", members.filter(isUnassignedRep)),
    invited,
    deactivated: createMemberEntries(
      "Deactivated",
      members.filter(({ active }) => !active),
    ),
  };
}

export function searchTeamEntries(
  entries: readonly TeamEntry[],
  query: string,
): readonly TeamEntry[] {
  return filterByQuery(entries, query, (entry) =>
    "member" in entry
      ? [entry.member.name, entry.member.email, entry.member.phone].join(" ")
      : entry.invitation.email,
  );
}
