import { act, fireEvent, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildClient } from "@/__tests__/support/client-records";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { getLastQuery, renderReports, REP, TOP_PRODUCT } from "@/__tests__/support/render-reports";
import { buildSummary } from "@/__tests__/support/report-records";
import { pressButton, pressElement } from "@/__tests__/support/user-actions";
import { buildVisit } from "@/__tests__/support/visit-records";

describe("the Reports tab", () => {
  test("shows each main figure with its change", async () => {
    await renderReports();

    expect(screen.getByRole("button", { name: "$1,120" })).toHaveTextContent(/\+12% vs prior week/);
    expect(screen.getByRole("button", { name: "75%" })).toHaveTextContent(/\+4 pts vs prior week/);
  });

  test("gives a chart a text alternative with every value", async () => {
    await renderReports();

    expect(
      screen.getByRole("img", { name: /^Visits: 3 of 4\. Tue: None;.*Mon: 3 of 4$/ }),
    ).toBeOnTheScreen();
  });

  test("shows the value of a touched column", async () => {
    await renderReports();
    const layout = { width: 280, height: 136 };
    fireEvent(screen.getByTestId("Visits: 3 of 4 plot"), "layout", { nativeEvent: { layout } });
    await advanceAppTime();

    await act(async () =>
      fireGestureHandler(getByGestureTestId("Visits: 3 of 4 tap"), [
        { state: State.ACTIVE, x: 270 },
      ]),
    );

    expect(screen.getByText("Mon · 3 of 4")).toBeOnTheScreen();
  });

  test("shows no percentage for a ratio without a denominator", async () => {
    await renderReports({
      handlers: { "GET /reports/summary": buildSummary({ hoursWorked: "8.50" }) },
    });

    expect(screen.getByText("No visits planned")).toBeOnTheScreen();
    expect(screen.queryByText(/%|NaN/)).toBeNull();
  });

  test("shows the empty state for a range without records", async () => {
    await renderReports({ handlers: { "GET /reports/summary": buildSummary() } });

    expect(screen.getByText("No activity in this period")).toBeOnTheScreen();
    expect(screen.queryByText("Order value")).toBeNull();
  });

  test("recovers with Retry after a failed load", async () => {
    const { server } = await renderReports({
      prepare: ({ server }) => server.injectFault("GET /reports/summary", { type: "dropRequest" }),
    });
    server.clearFaults();

    await pressButton("Retry");

    expect(await screen.findByText("Visits: 3 of 4")).toBeOnTheScreen();
  });

  test("keeps the figures offline, with their age", async () => {
    const { adapters } = await renderReports();
    await pressButton("Visits done: details");
    await act(async () => adapters.network.setAirplaneMode(true));
    await advanceAppTime(5.5 * 60_000);

    await pressButton("Back");

    expect(await screen.findByText("Offline. Updated 5 min ago")).toBeOnTheScreen();
    expect(screen.getByText("Visits: 3 of 4")).toBeOnTheScreen();
  });

  test("says at once that the phone is offline", async () => {
    const { adapters } = await renderReports();
    await act(async () => adapters.network.setAirplaneMode(true));

    expect(screen.getByText("Offline. Updated just now")).toBeOnTheScreen();
  });

  test("is closed to a rep", async () => {
    await renderReports({ role: "rep", route: "/reports/visits" });

    expect(screen.queryByText("How this is counted")).toBeNull();
  });
});

describe("a figure's details", () => {
  test("hold its definition and its records", async () => {
    const visits = [buildVisit(REP, buildClient({ name: "Corner Basket" }))];
    await renderReports({
      handlers: { "GET /reports/records/visits": { records: { visits }, nextCursor: null } },
    });

    await pressButton("Visits done: details");

    expect(await screen.findByText("Corner Basket")).toBeOnTheScreen();
    expect(screen.getByText(/^Completed visits out of those planned/)).toBeOnTheScreen();
  });

  test("list its value for each day", async () => {
    await renderReports({ route: "/reports/visits" });

    await pressElement(screen.getByRole("tab", { name: "By day" }));

    expect(screen.getByText("Monday, March 1")).toBeOnTheScreen();
    expect(screen.getAllByText("No visits planned")).toHaveLength(6);
  });

  test("of a channel request only its orders", async () => {
    const { server } = await renderReports();

    await pressElement(screen.getByText("Primary sales"));

    expect(getLastQuery(server, "records/orders")).toMatchObject({ channel: "primary" });
  });

  test("of a top product request the orders that hold it", async () => {
    const { server } = await renderReports();

    await pressElement(await screen.findByText("Cold brew"));

    expect(getLastQuery(server, "records/orders")).toMatchObject({ productId: TOP_PRODUCT.id });
  });
});
