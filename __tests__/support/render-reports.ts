import { buildMember, buildTerritory } from "./records";
import { advanceAppTime, renderApp } from "./render-app";
import { buildSummary } from "./report-records";

export const REP = buildMember({ name: "Lena Meyer" });
export const TERRITORY = buildTerritory({ name: "North" });
export const TOP_PRODUCT = {
  id: crypto.randomUUID(),
  name: "Cold brew",
  value: "900.00",
  count: 18,
};

const SUMMARY = buildSummary(
  {
    visitsPlanned: 4,
    visitsCompleted: 3,
    completionPct: "75.0",
    orderCount: 2,
    orderValue: "1120.00",
    primaryValue: "1000.00",
    directValue: "120.00",
    averageOrder: "560.00",
  },
  { completionPct: "71.0", orderValue: "1000.00" },
);

export async function renderReports({ handlers = {}, ...options } = {}) {
  const app = await renderApp({
    role: "manager",
    route: "/reports",
    records: { members: [REP], territories: [TERRITORY] },
    handlers: {
      "GET /reports/summary": SUMMARY,
      "GET /reports/top-products": { items: [TOP_PRODUCT] },
      "GET /reports/top-clients": { items: [] },
      "GET /reports/records/*": { records: {}, nextCursor: null },
      "GET /attention": { groups: [] },
      "GET /targets/leaderboard": { items: [], previousTargetMonth: null },
      ...handlers,
    },
    ...options,
  });
  await advanceAppTime(100);
  return app;
}

export function getLastQuery(server, path) {
  return Object.fromEntries(server.listRequests(`GET /reports/${path}`).at(-1).query);
}
