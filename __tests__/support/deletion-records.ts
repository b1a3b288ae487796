import { DEFAULT_TIME } from "./records";

export function buildDeletionRequest(member, fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    status: "pending",
    reason: "I am leaving",
    refusalReason: null,
    enteredAt: DEFAULT_TIME,
    receivedAt: DEFAULT_TIME,
    createdAt: DEFAULT_TIME,
    decidedAt: null,
    isErasing: false,
    ...fields,
  };
}
