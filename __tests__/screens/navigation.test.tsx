import { screen } from "expo-router/testing-library";

import { renderApp } from "@/__tests__/support/render-app";
import { pressButton } from "@/__tests__/support/user-actions";

test.each([
  ["rep", "Today", "Live Map"],
  ["manager", "Live Map", "Today"],
])("a %s has the %s tab and not %s", async (role, shownTab, hiddenTab) => {
  await renderApp({ role, route: "/more" });
  expect(screen.getByRole("tab", { name: shownTab })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: hiddenTab })).toBeNull();
});

test.each(["/live-map", "/attendance"])("a rep's link to %s opens Today", async (route) => {
  await renderApp({ route });
  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("a link to a signed-in screen opens Sign in when signed out", async () => {
  await renderApp({ route: "/sync", isSignedIn: false });
  expect(screen).toHavePathname("/sign-in");
});

test("Back leaves a stack screen that was opened by a link", async () => {
  await renderApp({ route: "/sync" });
  await pressButton("Back");
  expect(screen).toHavePathname("/today");
});

test("an unknown link offers a way to the first screen", async () => {
  await renderApp({ route: "/no-such-screen" });
  await pressButton("Go to start");
  expect(screen).toHavePathname("/today");
});
