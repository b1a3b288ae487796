import { buildMember } from "./records";

export function buildInvitation(fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    email: "nadia@example.com",
    role: "rep",
    territoryId: null,
    managerId: null,
    expiresAt: "2027-03-05T09:00:00Z",
    ...fields,
  };
}

/** An admin, a manager who reports to the admin, and a rep who reports to the manager. */
export function buildTeam() {
  const admin = buildMember({ name: "Ada Whitlock", role: "admin" });
  const manager = buildMember({ name: "Miguel Santos", role: "manager", managerId: admin.id });
  const rep = buildMember({ name: "Zoë Okafor", managerId: manager.id });
  return { admin, manager, rep };
}
