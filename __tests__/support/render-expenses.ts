import { buildExpense } from "./expense-records";
import { buildCompany, buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";

export const REP = buildMember({ role: "rep", name: "Amara Obi" });

function addExpenseRoutes(server, member) {
  server.addRoute("POST /expenses", ({ body }) => ({
    status: 201,
    body: server.records.put("expenses", buildExpense(member, body)),
  }));
  server.addRoute("POST /expenses/review", ({ body: { expenses, status, reason = null } }) => {
    const fields = { status, rejectReason: reason, decisionBy: member.id };
    const records = expenses.map(({ id }) => server.records.put("expenses", { id, ...fields }));
    return { status: 200, body: { expenses: records } };
  });
}

/** Renders the app for a company that pays 0.415 per kilometre by car. */
export async function renderExpenses({ member = REP, ...options }) {
  const app = await renderApp({
    ...options,
    member,
    company: buildCompany({ mileageRates: [{ mode: "car", ratePerKm: "0.4150" }] }),
    prepare: ({ server }) => addExpenseRoutes(server, member),
  });
  await advanceAppTime();
  return { ...app, listBodies: (route) => app.server.listRequests(route).map(({ body }) => body) };
}
