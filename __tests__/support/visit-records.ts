import { randomUUID } from "node:crypto";

import type { Client, Member, Visit } from "@/types/entities";
import { buildPlannedVisit } from "@/utils/visits";

/** A visit planned for 1 March 2027, the date on which screen tests start. */
export function buildVisit(member: Member, client: Client, fields: Partial<Visit> = {}): Visit {
  return buildPlannedVisit({
    id: randomUUID(),
    revision: 1,
    memberId: member.id,
    clientId: client.id,
    clientName: client.name,
    plannedDate: "2027-03-01",
    sequence: 1,
    enteredAt: "2027-02-26T09:00:00.000Z",
    ...fields,
  });
}
