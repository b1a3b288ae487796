import { act, screen } from "expo-router/testing-library";

import { advanceAppTime } from "../../support/render-app";
import { IN_PROGRESS, renderVisits, saveOutcome } from "../../support/render-visits";
import { buildTarget } from "../../support/target-records";
import { pressButton, pressElement } from "../../support/user-actions";

async function renderToday(targetFields) {
  const app = await renderVisits({ stops: [{ name: "Shop A", visit: IN_PROGRESS }] });
  app.server.records.put("targets", buildTarget(app.member, targetFields));
  await act(() => app.adapters.network.setAirplaneMode(true));
  await act(() => app.adapters.network.setAirplaneMode(false));
  await advanceAppTime(200);
  return app;
}

test("a visit that ends offline counts towards the target at once", async () => {
  const { adapters } = await renderToday({ visitCount: 4 });
  expect(screen.getByText(/^0% · needs 1 visit a day/)).toBeOnTheScreen();
  await act(() => adapters.network.setAirplaneMode(true));

  await pressElement(screen.getByText("Shop A"));
  await pressButton("End visit");
  await saveOutcome("No order");

  expect(screen.getByText(/^25% · needs 1 visit a day/)).toBeOnTheScreen();
});

test("a figure without a target has no meter", async () => {
  await renderToday({ orderValue: null });

  expect(screen.getByText("Completed visits")).toBeOnTheScreen();
  expect(screen.queryByText("Order value")).toBeNull();
});

test("last month's target is not shown", async () => {
  await renderToday({ month: "2027-02-01" });

  expect(screen.queryByText("This month's targets")).toBeNull();
});
