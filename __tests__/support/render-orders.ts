import { screen, within } from "expo-router/testing-library";

import { buildClient, buildProduct } from "./client-records";
import { buildOrder, buildOrderLine } from "./order-records";
import { buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";

export const REP = buildMember({ role: "rep", name: "Amara Obi" });
export const CLIENT = buildClient({ name: "Maple Street Market" });
export const COLD_BREW = buildProduct({ name: "Cold brew", sku: "BEV-101", unitPrice: "50.00" });
export const OAT_BAR = buildProduct({ name: "Oat bar", sku: "SNK-101", unitPrice: "14.40" });
export const LINES = [buildOrderLine(COLD_BREW, { qty: 10, discountPct: "10.00" })];
export const NEW_ORDER_ROUTE = `/orders/new?clientId=${CLIENT.id}`;

function addOrderRoutes(server, member) {
  function saveOrder({ lines, ...fields }) {
    const pricedLines = lines.map((line) => buildOrderLine({}, line));
    const number = fields.status === "draft" ? null : 41;
    const order = buildOrder(member, CLIENT, pricedLines, { id: fields.id, number });
    const { status, note, visitId } = fields;
    return server.records.put("orders", { ...order, status, note, visitId });
  }

  server.addRoute("POST /orders", ({ body }) => ({ status: 201, body: saveOrder(body) }));
  server.addRoute("PATCH /orders/*", ({ path, body }) => {
    const stored = server.records.get("orders", path.split("/").pop());
    return { status: 200, body: saveOrder({ ...stored, ...body }) };
  });
  server.addRoute("POST /orders/review", ({ body: { orderIds, status, reason = null } }) => {
    const fields = { status, cancelReason: reason };
    const orders = orderIds.map((id) => server.records.put("orders", { id, ...fields }));
    return { status: 200, body: { orders } };
  });
}

/** Renders the app with one client and two products, unless `records` replaces them. */
export async function renderOrders({
  member = REP,
  records = {},
  prepare = undefined,
  ...options
}) {
  const app = await renderApp({
    ...options,
    member,
    records: { clients: [CLIENT], products: [COLD_BREW, OAT_BAR], ...records },
    async prepare(context) {
      addOrderRoutes(context.server, member);
      await prepare?.(context);
    },
  });
  await advanceAppTime();
  return { ...app, listBodies: (route) => app.server.listRequests(route).map(({ body }) => body) };
}

export function getTotals() {
  return within(screen.getByLabelText("Totals"));
}
