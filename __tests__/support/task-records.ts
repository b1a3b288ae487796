import { buildMember, DEFAULT_TIME } from "./records";

export const MANAGER = buildMember({ name: "Mona Haddad", role: "manager" });
export const REP = buildMember({ managerId: MANAGER.id });

/** An open task from `MANAGER` to `REP`, due the day after screen tests start. */
export function buildTask(fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    companyId: REP.companyId,
    title: "Collect the contract",
    description: "",
    assigneeId: REP.id,
    assigneeName: REP.name,
    assignerId: MANAGER.id,
    assignerName: MANAGER.name,
    due: "2027-03-02T17:00:00.000Z",
    priority: "normal",
    status: "open",
    enteredAt: "2027-02-26T09:00:00.000Z",
    closedAt: null,
    comments: [],
    ...fields,
  };
}

export function buildNotification(member, fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    enteredAt: DEFAULT_TIME,
    receivedAt: DEFAULT_TIME,
    kind: "task_assigned",
    eventCount: 1,
    actorName: MANAGER.name,
    recordId: null,
    subject: "Collect the contract",
    detail: null,
    date: null,
    amount: null,
    isRead: false,
    ...fields,
  };
}
