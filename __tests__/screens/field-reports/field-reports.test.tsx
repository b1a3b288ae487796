import { act, screen } from "expo-router/testing-library";

import { buildFieldReport } from "@/__tests__/support/expense-records";
import { buildMember } from "@/__tests__/support/records";
import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const REP = buildMember({ role: "rep", name: "Amara Obi" });
const MARKET_REPORT = buildFieldReport(REP);
const STOCK_REPORT = buildFieldReport(REP, { type: "stock", text: "Water is sold out" });

function renderMyReports(reports = []) {
  return renderApp({ member: REP, route: "/my-reports", records: { "field-reports": reports } });
}

function renderFeed() {
  const records = { members: [REP], "field-reports": [MARKET_REPORT, STOCK_REPORT] };
  return renderApp({ role: "manager", route: "/field-reports", records });
}

test("a report filed offline is listed as unsent", async () => {
  const { adapters } = await renderMyReports();
  await act(async () => adapters.network.setAirplaneMode(true));
  await pressButton("New report");
  await fillFields({ "What did you see?": "New brand on the shelf" });
  await pressButton("File report");
  expect(screen.getByText("New brand on the shelf")).toBeOnTheScreen();
  expect(screen.getByText("Not sent yet")).toBeOnTheScreen();
});

test("a report without text is refused under its field", async () => {
  await renderMyReports();
  await pressButton("New report");
  await pressButton("File report");
  expect(screen.getByText("Describe what you saw.")).toBeOnTheScreen();
});

test("an edit sends only the changed field", async () => {
  const { server } = await renderMyReports([MARKET_REPORT]);
  await pressButton(/Small packs/);
  await pressButton("Edit report");
  await chooseOption("Issue");
  await pressButton("Save changes");
  const bodies = server.listRequests("PATCH /field-reports/*").map(({ body }) => body);
  expect(bodies).toEqual([{ type: "issue" }]);
});

test("a deleted report leaves the list", async () => {
  await renderMyReports([MARKET_REPORT]);
  await pressButton(/Small packs/);
  await pressButton("Delete report");
  await pressButton("Delete");
  expect(screen.getByText("No reports yet")).toBeOnTheScreen();
});

test("the feed's type filter hides the other reports", async () => {
  await renderFeed();
  await pressButton("Any type");
  await chooseOption("Stock");
  expect(await screen.findByText("Water is sold out")).toBeOnTheScreen();
  expect(screen.queryByText("Small packs sell faster")).toBeNull();
});

test("a manager reads a rep's report and cannot edit it", async () => {
  await renderFeed();
  await screen.findByText("Water is sold out");
  await pressButton(/Water is sold out/);
  expect(screen.getByText("Stock report")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit report" })).toBeNull();
});

test("a link to the form of a colleague's report opens the report", async () => {
  const records = { members: [REP], "field-reports": [STOCK_REPORT] };
  await renderApp({ role: "manager", route: `/field-reports/${STOCK_REPORT.id}/edit`, records });
  await advanceAppTime(200);
  expect(screen).toHavePathname(`/field-reports/${STOCK_REPORT.id}`);
});
