import { screen } from "expo-router/testing-library";

import { advanceAppTime } from "@/__tests__/support/render-app";
import { getLastQuery, renderReports, REP, TERRITORY } from "@/__tests__/support/render-reports";
import { buildSummary } from "@/__tests__/support/report-records";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

async function chooseRep() {
  await pressButton("All reps");
  await chooseOption(/Lena Meyer/);
}

async function enterFirstDay(date) {
  await pressButton("Last 7 days");
  await chooseOption("Custom dates");
  await pressButton(/^First day/);
  await fillFields({ "YYYY-MM-DD": date });
  await pressButton("Done");
}

test("a preset requests its dates and the ones before", async () => {
  const { server } = await renderReports();

  await pressButton("Last 7 days");
  await chooseOption("Last month");

  expect(getLastQuery(server, "summary")).toEqual({
    from: "2027-02-01",
    to: "2027-02-28",
    previousFrom: "2027-01-01",
    previousTo: "2027-01-31",
  });
});

test("custom dates are requested and named above the title", async () => {
  const { server } = await renderReports();

  await enterFirstDay("2027-01-15");
  await pressButton("Show report");

  expect(getLastQuery(server, "summary")).toMatchObject({ from: "2027-01-15", to: "2027-03-01" });
  expect(screen.getByText("January 15 to March 1")).toBeOnTheScreen();
});

test("an over-long range is refused with the limit", async () => {
  const { server } = await renderReports();

  await enterFirstDay("2026-01-01");
  await pressButton("Show report");

  expect(screen.getByText("A report covers at most 366 days.")).toBeOnTheScreen();
  expect(getLastQuery(server, "summary")).toMatchObject({ from: "2027-02-23" });
});

test("the rep and the territory also filter a figure's records", async () => {
  const { server } = await renderReports();
  await chooseRep();
  await pressButton("All territories");
  await chooseOption("North");

  await pressButton("Order value: details");

  expect(getLastQuery(server, "records/orders")).toMatchObject({
    memberId: REP.id,
    territoryId: TERRITORY.id,
  });
});

test("a filter that hides every record can be cleared", async () => {
  await renderReports({ handlers: { "GET /reports/summary": buildSummary() } });
  await chooseRep();

  await pressButton("Clear filters");

  expect(screen.getByRole("button", { name: "All reps" })).toBeOnTheScreen();
});

describe("an export", () => {
  const handlers = { "GET /reports/exports/*": "Date,Rep" };

  test("has the report's filters and is shared as a file", async () => {
    const { server, adapters } = await renderReports({ handlers });
    await chooseRep();

    await pressButton("Export");
    await pressButton("Export order lines");

    expect(getLastQuery(server, "exports/order-lines")).toMatchObject({ memberId: REP.id });
    expect(adapters.sharing.state.getState().files).toMatchObject([
      { name: "order-lines-2027-02-23-to-2027-03-01.csv" },
    ]);
  });

  test("shows progress until the file arrives", async () => {
    const { server } = await renderReports({ handlers });
    server.injectFault("GET /reports/exports/*", { type: "delay", delayMs: 5000 });

    await pressButton("Export");
    await pressButton("Export summary");

    expect(screen.getByRole("progressbar", { name: "Export progress" })).toBeOnTheScreen();
    await advanceAppTime(5100);
    expect(screen.queryByRole("progressbar", { name: "Export progress" })).toBeNull();
  });

  test("says so when it fails", async () => {
    const { server } = await renderReports({ handlers });
    server.injectFault("GET /reports/exports/*", { type: "dropRequest" });

    await pressButton("Export");
    await pressButton("Export summary");

    expect(screen.getByText(/Can't reach Fieldround/)).toBeOnTheScreen();
  });
});
