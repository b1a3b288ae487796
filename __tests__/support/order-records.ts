import { calculateLineTotal, calculateTotals } from "@/utils/order-totals";

export function buildOrderLine(product, fields = {}) {
  const { id: productId, name, unitPrice, taxPct } = product;
  const line = { productId, name, unitPrice, taxPct, qty: 1, discountPct: "0.00", ...fields };
  return { catalogEntry: null, lineTotal: calculateLineTotal(line), ...line };
}

/** An order submitted on 1 March 2027, the date on which screen tests start. */
export function buildOrder(member, client, lines, fields = {}) {
  const orderedAt = fields.orderedAt ?? "2027-03-01T08:00:00.000Z";
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    enteredAt: orderedAt,
    receivedAt: orderedAt,
    clientId: client.id,
    clientName: client.name,
    visitId: null,
    status: "submitted",
    number: 1,
    orderedAt,
    date: orderedAt.slice(0, 10),
    submitReceivedAt: orderedAt,
    channel: "direct",
    distributorId: null,
    distributorName: null,
    deliveredAt: null,
    deliveryReceivedAt: null,
    lines,
    ...calculateTotals(lines),
    note: "",
    decisionBy: null,
    decidedAt: null,
    cancelReason: null,
    ...fields,
  };
}
