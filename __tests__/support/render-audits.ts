import { fireEvent, screen, within } from "expo-router/testing-library";

import { calculateScores } from "@/utils/audits";

import { advanceAppTime } from "./render-app";
import { CLIENT, COLD_BREW, OAT_BAR, renderOrders, REP } from "./render-orders";
import { buildVisit } from "./visit-records";

const START = { startAt: "2027-03-01T07:50:00.000Z", startLat: 40.7, startLng: -73.95 };
export const VISIT = buildVisit(REP, CLIENT, { ...START, status: "in_progress" });
export const QUESTION = { id: crypto.randomUUID(), text: "Is the poster up?", kind: "yesNo" };
export const TEMPLATE = {
  id: crypto.randomUUID(),
  revision: 1,
  clientType: "retailer",
  productIds: [COLD_BREW.id, OAT_BAR.id],
  questions: [QUESTION],
};
export const AUDIT_LINES = [
  { productId: COLD_BREW.id, name: "Cold brew", inStock: true, facings: 12, shelfPrice: "2.50" },
  { productId: OAT_BAR.id, name: "Oat bar", inStock: false, facings: 0, shelfPrice: null },
];

/** By default the rep's audit in `VISIT`, with 50% availability and 25% share of shelf. */
export function buildAudit(fields = {}) {
  const audit = {
    id: crypto.randomUUID(),
    revision: 1,
    memberId: REP.id,
    enteredAt: "2027-03-01T08:00:00.000Z",
    receivedAt: "2027-03-01T08:00:00.000Z",
    date: "2027-03-01",
    clientId: CLIENT.id,
    clientName: CLIENT.name,
    visitId: VISIT.id,
    lines: AUDIT_LINES,
    categoryFacings: 48,
    answers: [{ ...QUESTION, isYes: true, photoUrl: null }],
    photoUrls: [],
    ...fields,
  };
  return { ...audit, ...calculateScores(audit.lines, audit.categoryFacings) };
}

export function buildAuditedClient(lastAudit) {
  return { ...CLIENT, summary: { lastAudit, lastOrder: null, boughtProductIds: [], stock: [] } };
}

function addAuditRoutes({ server }) {
  const saveAudit = (fields) => server.records.put("audits", buildAudit(fields));
  server.addRoute("POST /audits", ({ body }) => ({ status: 201, body: saveAudit(body) }));
  server.addRoute("PATCH /audits/*", ({ path, body }) => {
    const stored = server.records.get("audits", path.split("/").pop());
    return { status: 200, body: saveAudit({ ...stored, ...body }) };
  });
}

/** Renders the app with `VISIT` and `TEMPLATE`, unless `records` replaces them. */
export function renderAudits({ records = {}, ...options }) {
  return renderOrders({
    route: `/visits/${VISIT.id}`,
    ...options,
    records: { visits: [VISIT], "audit-templates": [TEMPLATE], ...records },
    prepare: addAuditRoutes,
  });
}

export function getToggleOption(title, name) {
  return within(screen.getByLabelText(title)).getByRole("radio", { name });
}

export async function chooseToggleOption(title, name) {
  fireEvent.press(getToggleOption(title, name));
  await advanceAppTime();
}
