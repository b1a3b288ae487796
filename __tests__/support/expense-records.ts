import { randomUUID } from "node:crypto";

import type { Expense, FieldReport, Member } from "@/types/entities";

const ENTERED_AT = "2027-03-01T08:00:00.000Z";

function buildOwnedRecord(member: Member) {
  const times = { date: "2027-03-01", enteredAt: ENTERED_AT, receivedAt: ENTERED_AT };
  return { id: randomUUID(), revision: 1, memberId: member.id, ...times };
}

/** A meal submitted on 1 March 2027, the date on which screen tests start. */
export function buildExpense(member: Member, fields: Partial<Expense> = {}): Expense {
  return {
    ...buildOwnedRecord(member),
    status: "submitted",
    category: "food",
    amount: "12.50",
    receiptUrl: null,
    note: "Lunch",
    mode: null,
    distanceKm: null,
    trackedDistanceKm: null,
    duplicateId: null,
    submittedAt: ENTERED_AT,
    submitReceivedAt: ENTERED_AT,
    decisionBy: null,
    decidedAt: null,
    rejectReason: null,
    ...fields,
  };
}

export function buildFieldReport(member: Member, fields: Partial<FieldReport> = {}): FieldReport {
  return {
    ...buildOwnedRecord(member),
    type: "market",
    text: "Small packs sell faster",
    photoUrls: [],
    clientId: null,
    clientName: null,
    ...fields,
  };
}
