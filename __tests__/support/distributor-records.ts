import { buildClient } from "./client-records";

export function buildStockLevel(product, qty, fields = {}) {
  const defaults = { countedAt: "2027-02-26T10:00:00.000Z", variance: null };
  return { productId: product.id, qty, ...defaults, ...fields };
}

export function buildDistributor(stock = [], fields = {}) {
  const summary = { lastVisit: null, lastOrder: null, boughtProductIds: [], stock };
  return buildClient({ name: "Northside Distributors", type: "distributor", summary, ...fields });
}

export function buildStockCount(member, distributor, lines, fields = {}) {
  const enteredAt = fields.enteredAt ?? "2027-03-01T08:40:00.000Z";
  return {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: member.id,
    enteredAt,
    receivedAt: enteredAt,
    clientId: distributor.id,
    visitId: null,
    date: enteredAt.slice(0, 10),
    lines,
    ...fields,
  };
}
