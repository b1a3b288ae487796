/** A cash payment recorded on 1 March 2027, the date on which screen tests start. */
export function buildPayment(member, client, fields = {}) {
  const enteredAt = fields.enteredAt ?? "2027-03-01T08:00:00.000Z";
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    enteredAt,
    receivedAt: enteredAt,
    clientId: client.id,
    clientName: client.name,
    visitId: null,
    date: enteredAt.slice(0, 10),
    amount: "100.00",
    method: "cash",
    reference: "",
    photoUrl: null,
    status: "recorded",
    voidedBy: null,
    voidedAt: null,
    voidReason: null,
    ...fields,
  };
}

export function buildLedgerSummary(fields = {}) {
  return { ledger: { orderTotal: "0.00", paymentTotal: "0.00", lastPaymentDate: null, ...fields } };
}

/** A colleague's confirmed order, as a rep receives it. */
export function buildStatementEntry(fields = {}) {
  return {
    id: crypto.randomUUID(),
    kind: "order",
    date: "2027-02-20",
    occurredAt: "2027-02-20T10:00:00.000Z",
    amount: "110.00",
    balance: "310.00",
    memberId: null,
    orderNumber: 12,
    method: null,
    reference: null,
    ...fields,
  };
}
