import { act, screen } from "expo-router/testing-library";

import { renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

test.each(["/today", "/more"])("%s opens the profile", async (route) => {
  await renderApp({ route });
  await pressButton("Your profile");
  expect(screen).toHavePathname("/profile");
});

test("a phone number that is saved offline shows at once", async () => {
  const { adapters } = await renderApp({ route: "/profile" });
  act(() => adapters.network.setAirplaneMode(true));
  await pressButton(/Name and phone/);
  await fillFields({ Phone: "0171 555 0100" });
  await pressButton("Save");
  expect(screen.getByText("0171 555 0100")).toBeOnTheScreen();
});

test("an incorrect current password is reported without signing out", async () => {
  const { server } = await renderApp({ route: "/profile/password" });
  const refusal = { status: 422, code: "password_incorrect", fields: { currentPassword: "No" } };
  server.injectFault("POST /me/password", { type: "refuse", ...refusal });
  await fillFields({ "Current password": "a guess", "New password": "a long new password" });
  await pressButton("Save password");
  expect(screen.getByText("This isn't your current password.")).toBeOnTheScreen();
  expect(screen).toHavePathname("/profile/password");
});

test("the profile leads to what is collected", async () => {
  await renderApp({ route: "/profile" });
  await pressButton(/What is collected/);
  expect(screen.getByText("While you're checked in")).toBeOnTheScreen();
});
