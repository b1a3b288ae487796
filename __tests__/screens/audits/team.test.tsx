import { screen } from "expo-router/testing-library";

import { buildMember } from "@/__tests__/support/records";
import { buildAudit, buildAuditedClient, renderAudits } from "@/__tests__/support/render-audits";
import { CLIENT, OAT_BAR, REP } from "@/__tests__/support/render-orders";
import { pressButton } from "@/__tests__/support/user-actions";

const AUDIT = buildAudit();
const OVERVIEW = {
  auditCount: 4,
  outletCount: 2,
  availabilityPct: 63,
  shareOfShelfPct: 25,
  outOfStockProducts: [
    { productId: OAT_BAR.id, name: "Oat bar", outOfStockCount: 3, auditCount: 4 },
  ],
  weakestOutlets: [AUDIT],
};

function renderAsManager({ route = "/audits", overview = OVERVIEW } = {}) {
  return renderAudits({
    route,
    member: buildMember({ role: "manager" }),
    records: { members: [REP], visits: [], clients: [buildAuditedClient(AUDIT)] },
    handlers: {
      "GET /audits/*": AUDIT,
      "GET /audits/overview": overview,
      "GET /audits": { items: [AUDIT], nextCursor: null },
    },
  });
}

test("the overview shows how often a product was out of stock", async () => {
  await renderAsManager();
  expect(screen.getByText("Out in 3 of 4 audits")).toBeOnTheScreen();
});

test("a weak outlet opens its audit", async () => {
  await renderAsManager();
  await pressButton(/Maple Street Market/);
  expect(screen).toHavePathname(`/audits/${AUDIT.id}`);
});

test("a period without audits shows the empty state", async () => {
  await renderAsManager({ overview: { ...OVERVIEW, auditCount: 0 } });
  expect(screen.getByText("No recent audits")).toBeOnTheScreen();
});

test("a client's last audit opens the list of that client's audits", async () => {
  await renderAsManager({ route: `/clients/${CLIENT.id}` });
  await pressButton(/Last audit/);
  expect(screen).toHaveSearchParams(expect.objectContaining({ clientId: CLIENT.id }));
  expect(screen.getByText("Amara Obi · 25% of shelf")).toBeOnTheScreen();
});
