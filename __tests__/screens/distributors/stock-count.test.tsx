import { act, screen, within } from "expo-router/testing-library";

import { buildStockCount } from "@/__tests__/support/distributor-records";
import { buildMember } from "@/__tests__/support/records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { DISTRIBUTOR, OUTLET, renderDistributors } from "@/__tests__/support/render-distributors";
import { COLD_BREW, REP } from "@/__tests__/support/render-orders";
import { IN_PROGRESS } from "@/__tests__/support/render-visits";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";
import { buildVisit } from "@/__tests__/support/visit-records";

const VISIT = buildVisit(REP, DISTRIBUTOR, IN_PROGRESS);

async function openForm() {
  const app = await renderDistributors({
    route: `/visits/${VISIT.id}`,
    records: { visits: [VISIT] },
  });
  await pressButton("Stock count");
  return app;
}

function getRow(name) {
  return within(screen.getByLabelText(name));
}

test("a visit to a retailer has no stock count", async () => {
  const visit = buildVisit(REP, OUTLET, IN_PROGRESS);
  await renderDistributors({ route: `/visits/${visit.id}`, records: { visits: [visit] } });

  expect(screen.getByRole("button", { name: "New order" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Stock count" })).toBeNull();
});

test("a typed count shows its variance from the expected stock", async () => {
  await openForm();

  await fillFields({ "Count of Cold brew": "115" });

  expect(getRow("Cold brew").getByText("Expected 120")).toBeOnTheScreen();
  expect(getRow("Cold brew").getByText("Variance −5")).toBeOnTheScreen();
});

test("negative stock asks for a count in place of an expected quantity", async () => {
  await openForm();

  expect(getRow("Oat bar").getByText("Count needed")).toBeOnTheScreen();
});

test("saving sends a zero and leaves out a blank", async () => {
  const { listBodies } = await openForm();
  await fillFields({ "Count of Cold brew": "0", "Count of Oat bar": "" });

  await pressButton("Save count");

  expect(listBodies("POST /stock-counts")).toEqual([
    {
      id: expect.any(String),
      clientId: DISTRIBUTOR.id,
      visitId: VISIT.id,
      lines: [{ productId: COLD_BREW.id, qty: 0 }],
    },
  ]);
});

test("a count saved offline is the next count's expected stock", async () => {
  const { adapters } = await openForm();
  await act(async () => adapters.network.setAirplaneMode(true));
  await fillFields({ "Count of Cold brew": "115" });
  await pressButton("Save count");

  await pressButton("Stock count");

  expect(getRow("Cold brew").getByText("Expected 115")).toBeOnTheScreen();
});

test("a negative count is refused under its field", async () => {
  const { listBodies } = await openForm();
  await fillFields({ "Count of Cold brew": "-4", "Count of Oat bar": "2" });

  await pressButton("Save count");

  expect(getRow("Cold brew").getByText("Enter 0 or more.")).toBeOnTheScreen();
  expect(listBodies("POST /stock-counts")).toEqual([]);
});

test("an empty count is refused", async () => {
  await openForm();

  await pressButton("Save count");

  expect(screen.getByText("Enter the quantity of at least one product.")).toBeOnTheScreen();
});

test("an unsaved count is restored", async () => {
  await openForm();
  await fillFields({ "Count of Cold brew": "115" });
  await pressButton("Back");

  await pressButton("Stock count");

  expect(screen.getByLabelText("Count of Cold brew")).toHaveDisplayValue("115");
});

test("a manager opens a visit's count and sees its variance", async () => {
  const lines = [{ productId: COLD_BREW.id, qty: 115, expectedQty: 120 }];
  const count = buildStockCount(REP, DISTRIBUTOR, lines, { visitId: VISIT.id });
  await renderDistributors({
    member: buildMember({ role: "manager" }),
    route: `/visits/${VISIT.id}`,
    records: { members: [REP], visits: [VISIT], "stock-counts": [count] },
  });
  await advanceAppTime(10);

  await pressButton(/1 product counted · 1 variance/);

  expect(screen.getByText("Counted by Amara Obi")).toBeOnTheScreen();
  expect(screen.getByText("Variance −5")).toBeOnTheScreen();
});
