import { screen } from "expo-router/testing-library";

import {
  buildAudit,
  buildAuditedClient,
  chooseToggleOption,
  QUESTION,
  renderAudits,
  VISIT,
} from "@/__tests__/support/render-audits";
import { CLIENT, COLD_BREW, OAT_BAR } from "@/__tests__/support/render-orders";
import { pressButton } from "@/__tests__/support/user-actions";

const AUDIT = buildAudit();

function renderDetail(audit = AUDIT, records = {}) {
  return renderAudits({ route: `/audits/${audit.id}`, records: { audits: [audit], ...records } });
}

test("one tap adds the out-of-stock products to an order of the visit", async () => {
  const { listBodies } = await renderDetail();
  await pressButton("Order 1 missing product");
  await pressButton("Submit order");
  expect(listBodies("POST /orders")).toMatchObject([
    { visitId: VISIT.id, lines: [{ productId: OAT_BAR.id, qty: 1 }] },
  ]);
});

test("products that were ordered that day are not offered again", async () => {
  await renderDetail();
  await pressButton("Order 1 missing product");
  await pressButton("Submit order");
  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
});

test("the out-of-stock products join an unfinished order", async () => {
  const { listBodies } = await renderAudits({ records: { audits: [AUDIT] } });
  await pressButton("New order");
  await pressButton("Add Cold brew");
  await pressButton("Back");
  await pressButton("Shelf audit");
  await pressButton("Order 1 missing product");
  await pressButton("Submit order");
  expect(listBodies("POST /orders")).toMatchObject([
    { lines: [{ productId: COLD_BREW.id }, { productId: OAT_BAR.id }] },
  ]);
});

test("a correction on the same day changes the scores", async () => {
  await renderDetail();
  await pressButton("Edit audit");
  await chooseToggleOption("Oat bar", "In stock");
  await pressButton("Save changes");
  expect(screen.getByText("2 of 2 in stock")).toBeOnTheScreen();
});

test("an audit of an earlier day cannot be edited", async () => {
  await renderDetail(buildAudit({ date: "2027-02-26" }));
  expect(screen.getByText("1 of 2 in stock")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit audit" })).toBeNull();
});

test("an audit shows its own names after the template and the catalog changed", async () => {
  const products = [{ ...COLD_BREW, name: "Iced coffee" }];
  await renderDetail(AUDIT, { products, "audit-templates": [] });
  expect(screen.getByText("Cold brew")).toBeOnTheScreen();
  expect(screen.getByText(QUESTION.text)).toBeOnTheScreen();
});

test("client detail shows the last audit and its out-of-stock products", async () => {
  const records = { clients: [buildAuditedClient(AUDIT)] };
  await renderAudits({ route: `/clients/${CLIENT.id}`, records });
  expect(screen.getByText("Last audit 50% in stock")).toBeOnTheScreen();
  expect(screen.getByText("Out of stock: Oat bar")).toBeOnTheScreen();
});
