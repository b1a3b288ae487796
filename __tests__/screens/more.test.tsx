import { screen } from "expo-router/testing-library";

import { buildCompany } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

test("a manager shares the invite code", async () => {
  const company = buildCompany({ inviteCode: "ABCD2345" });
  const { adapters } = await renderApp({ route: "/more", role: "manager", company });
  await pressButton("Share invite code");
  expect(adapters.sharing.state.getState().texts).toEqual([expect.stringContaining("ABCD2345")]);
});

test("a rep's menu leaves out the team's screens", async () => {
  await renderApp({ route: "/more" });
  expect(screen.getByText("My attendance")).toBeOnTheScreen();
  expect(screen.queryByText("Attendance Board")).toBeNull();
});

test("a menu row opens its screen", async () => {
  await renderApp({ route: "/more", role: "manager" });
  await pressButton("My day");
  expect(screen).toHavePathname("/my-day");
});
