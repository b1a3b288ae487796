import { buildClient } from "./client-records";
import { buildLedgerSummary, buildPayment } from "./payment-records";
import { buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";
import { pressButton } from "./user-actions";

export const REP = buildMember({ role: "rep", name: "Amara Obi" });
export const MANAGER = buildMember({ role: "manager", name: "Dana Whitfield" });

/** Owes 310.00. */
export const CLIENT = buildClient({
  name: "Maple Street Market",
  openingBalance: "200.00",
  summary: buildLedgerSummary({ orderTotal: "110.00" }),
});

/** The routes leave the client's summary as it is, like a phone that has not synced yet. */
function addPaymentRoutes(server, member) {
  server.addRoute("POST /payments", ({ body }) => ({
    status: 201,
    body: server.records.put("payments", buildPayment(member, CLIENT, body)),
  }));
  server.addRoute("POST /payments/*/void", ({ path, body }) => {
    const fields = { id: path.split("/")[2], status: "voided", voidReason: body.reason };
    return { status: 200, body: { payments: [server.records.put("payments", fields)] } };
  });
}

export async function renderPayments({ member = REP, records = {}, ...options }) {
  const app = await renderApp({
    ...options,
    member,
    records: { members: [REP], clients: [CLIENT], ...records },
    prepare: ({ server }) => addPaymentRoutes(server, member),
  });
  await advanceAppTime();
  return { ...app, listBodies: (route) => app.server.listRequests(route).map(({ body }) => body) };
}

export async function savePayment() {
  await pressButton("Record payment");
  await pressButton("Confirm payment");
}
