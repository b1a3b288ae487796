import { screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildSummary } from "@/__tests__/support/report-records";
import { pressButton } from "@/__tests__/support/user-actions";

async function renderEmptyCompany(role, route) {
  const handlers = {
    "GET /attention": { groups: [] },
    "GET /reports/summary": buildSummary(),
    "GET /targets/leaderboard": { items: [], previousTargetMonth: null },
  };
  await renderApp({ role, route, handlers });
  await advanceAppTime(100);
}

test.each(["/planner", "/approvals", "/reports", "/attendance", "/leaderboard"])(
  "%s leads an admin to the checklist",
  async (route) => {
    await renderEmptyCompany("admin", route);
    await pressButton("Set up your company");

    expect(screen).toHavePathname("/setup");
  },
);

test("the planner leads a manager to the first client", async () => {
  await renderEmptyCompany("manager", "/planner");
  await pressButton("Add a client");

  expect(screen).toHavePathname("/clients/new");
});

test("a manager is told how a rep joins their team", async () => {
  await renderEmptyCompany("manager", "/live-map");

  expect(screen.getByText(/an admin adds them to your team/)).toBeOnTheScreen();
});
