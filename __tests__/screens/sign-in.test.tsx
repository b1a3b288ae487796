import { screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const LOGIN = { Email: "amara@example.com", Password: crypto.randomUUID() };

function buildRefusal(status, code, fields = {}) {
  return { type: "refuse", status, code, fields };
}

test.each([
  ["rep", "/today"],
  ["manager", "/live-map"],
])("a %s who signs in lands on %s", async (role, expectedPath) => {
  await renderApp({ isSignedIn: false, role });
  await fillFields(LOGIN);
  await pressButton("Sign in");
  expect(screen).toHavePathname(expectedPath);
});

test("an empty form shows an error under each field and sends nothing", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await pressButton("Sign in");
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText("Enter your password.")).toBeOnTheScreen();
  expect(server.listRequests("POST /auth/session")).toEqual([]);
});

test("a wrong password is explained and the input is kept", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.injectFault("POST /auth/session", buildRefusal(401, "invalid_credentials"));
  await fillFields(LOGIN);
  await pressButton("Sign in");
  expect(screen.getByText(/email and password don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(LOGIN.Email);
});

test("signing in works on the next try after a lost request", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.injectFault("POST /auth/session", { type: "dropRequest" }, 1);
  await fillFields(LOGIN);
  await pressButton("Sign in");
  await pressButton("Sign in");
  expect(screen).toHavePathname("/today");
});

test("an offline phone is told that signing in needs a connection", async () => {
  await renderApp({
    isSignedIn: false,
    prepare: ({ adapters }) => adapters.network.setAirplaneMode(true),
  });
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test("a deactivated member is told why they were signed out", async () => {
  const { server } = await renderApp({ route: "/sync" });
  server.injectFault("GET /sync", buildRefusal(403, "member_deactivated"));
  await pressButton("Sync now");
  await advanceAppTime(100);
  expect(screen.getByText(/account has been deactivated/)).toBeOnTheScreen();
});

describe("creating an account", () => {
  test("leads to the choice between creating and joining a company", async () => {
    await renderApp({ isSignedIn: false, hasCompany: false, route: "/create-account" });
    await fillFields({ "Full name": "Amara Obi", ...LOGIN });
    await pressButton("Create account");
    expect(screen).toHavePathname("/get-started");
  });

  test("with an email that is taken suggests signing in", async () => {
    const { server } = await renderApp({ isSignedIn: false, route: "/create-account" });
    server.injectFault("POST /auth/register", buildRefusal(409, "email_taken", { email: "taken" }));
    await fillFields({ "Full name": "Amara Obi", ...LOGIN });
    await pressButton("Create account");
    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  });
});

test("a password reset sends the code with the email from the sign-in form", async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await fillFields({ Email: LOGIN.Email });
  await pressButton("Forgot password?");
  await pressButton("Send code");
  await fillFields({ Code: "123456", "New password": LOGIN.Password });
  await pressButton("Save and sign in");
  const [{ body }] = server.listRequests("POST /auth/password-reset/confirm");
  expect(body).toEqual({ email: LOGIN.Email, code: "123456", password: LOGIN.Password });
});

test("a deactivated member asks for deletion from the sign-in screen", async () => {
  const handlers = { "POST /auth/deletion-request": () => ({ status: 204 }) };
  const { server } = await renderApp({ isSignedIn: false, handlers });
  server.injectFault("POST /auth/session", buildRefusal(403, "member_deactivated"));
  await fillFields(LOGIN);
  await pressButton("Sign in");
  await pressButton("Ask to delete my data");
  await fillFields({ Password: LOGIN.Password, Reason: "I left" });
  await pressButton("Request deletion");
  const [{ body }] = server.listRequests("POST /auth/deletion-request");
  expect(body).toEqual({ email: LOGIN.Email, password: LOGIN.Password, reason: "I left" });
});
