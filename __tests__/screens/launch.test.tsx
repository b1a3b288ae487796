import { screen } from "expo-router/testing-library";

import { renderApp } from "@/__tests__/support/render-app";

test("a signed-out user starts on Sign-in", async () => {
  await renderApp({ isSignedIn: false });

  expect(screen).toHavePathname("/sign-in");
});

test("an account without a company starts on the choice to create or join one", async () => {
  await renderApp({ hasCompany: false });

  expect(screen).toHavePathname("/get-started");
});

test.each([
  ["rep", "/today"],
  ["manager", "/live-map"],
  ["admin", "/live-map"],
])("the role %s starts on %s", async (role, expectedPathname) => {
  await renderApp({ role });

  expect(screen).toHavePathname(expectedPathname);
});
