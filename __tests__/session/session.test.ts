import { advanceTime, createIdentity, startPhone } from "../support/sync-phone";

async function startWithUnsentOrder() {
  const phone = await startPhone();
  phone.server.injectFault("POST /orders", { type: "dropRequest" }, 1);
  await phone.create("orders");
  return phone;
}

async function refuseEveryRequest(phone, status, code) {
  phone.server.injectFault("*", { type: "refuse", status, code });
  await phone.synchronize();
  phone.server.clearFaults();
}

test("concurrent requests with an expired token share one refresh", async () => {
  const phone = await startPhone();
  phone.server.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => phone.workspace.api.GET("/me")));

  expect(phone.server.listRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a refresh that gets no response does not sign out", async () => {
  const phone = await startPhone();
  phone.server.expireAccessTokens();
  phone.server.injectFault("POST /auth/refresh", { type: "dropResponse" });

  await phone.synchronize();

  expect(phone.session.state.getState().status).toBe("signedIn");
});

test.each([
  [401, "refresh_token_invalid"],
  [403, "member_deactivated"],
  [403, "member_erased"],
])("%i %s signs out with that reason", async (status, code) => {
  const phone = await startPhone();

  await refuseEveryRequest(phone, status, code);

  expect(phone.session.state.getState()).toEqual({ status: "signedOut", reason: code });
});

test("a 403 with another code does not sign out", async () => {
  const phone = await startPhone();

  await refuseEveryRequest(phone, 403, "forbidden");

  expect(phone.session.state.getState().status).toBe("signedIn");
});

test("unsent items survive deactivation and are sent after the next sign-in", async () => {
  const phone = await startWithUnsentOrder();
  await refuseEveryRequest(phone, 403, "member_deactivated");

  await phone.signIn();

  expect(phone.server.records.list("orders")).toHaveLength(1);
});

test("another account on the phone neither sees nor sends a member's items", async () => {
  const phone = await startWithUnsentOrder();
  await phone.session.signOut();

  phone.server.setIdentity(createIdentity("Dev"));
  await phone.signIn();
  await advanceTime(5_000);

  expect(await phone.read("orders")).toEqual([]);
  expect(phone.server.records.list("orders")).toEqual([]);
});

test("erasure wipes the member's store and outbox", async () => {
  const phone = await startWithUnsentOrder();

  await refuseEveryRequest(phone, 403, "member_erased");

  expect(await phone.adapters.storage.getAllKeys()).toEqual(["v1/clock"]);
});

test("a locked keychain does not sign out", async () => {
  const phone = await startPhone();
  await phone.launch({ isOffline: true });
  phone.adapters.secureStorage.setReadError(new Error("locked"));

  await phone.setOffline(false);

  expect(phone.session.state.getState().status).toBe("signedIn");
});

test("tokens that survive a reinstall do not sign anyone in", async () => {
  const phone = await startPhone();
  await phone.adapters.storage.multiRemove(await phone.adapters.storage.getAllKeys());

  await phone.launch();

  expect(phone.session.state.getState().status).toBe("signedOut");
});

test("a sign-out that cannot delete the tokens still holds after a restart", async () => {
  const phone = await startPhone();
  phone.adapters.secureStorage.setWriteError(new Error("locked"));
  await expect(phone.session.signOut()).rejects.toThrow("locked");

  await phone.launch({ isOffline: true });

  expect(phone.session.state.getState().status).toBe("signedOut");
});

test("a sign-in during a slow sign-out survives a restart", async () => {
  const phone = await startPhone();
  const { secureStorage } = phone.adapters;
  const { removeItem } = secureStorage;
  secureStorage.removeItem = (key) =>
    new Promise((resolve) => setTimeout(resolve, 1_000)).then(() => removeItem(key));
  void phone.session.signOut();
  void phone.signIn();
  await advanceTime();
  await advanceTime(1_000);

  await phone.launch();

  expect(phone.session.state.getState().status).toBe("signedIn");
});

test("a sign-in after a failed one identifies the account with its own token", async () => {
  const phone = await startPhone();
  await phone.session.signOut();
  phone.adapters.storage.setWriteError(new Error("disk full"));
  await expect(phone.signIn()).rejects.toThrow();
  phone.adapters.storage.setWriteError(null);
  const tokens = phone.server.issueTokens();

  await phone.session.start(tokens);

  const { headers } = phone.server.listRequests("GET /me").at(-1);
  expect(headers.get("authorization")).toBe(`Bearer ${tokens.accessToken}`);
});

test("a wipe that was interrupted is repeated at the next launch", async () => {
  const phone = await startWithUnsentOrder();
  phone.adapters.storage.setReadError(new Error("killed"));
  phone.server.injectFault("*", { type: "refuse", status: 403, code: "member_erased" });
  await phone.synchronize();

  await phone.launch();

  expect(await phone.adapters.storage.getAllKeys()).toEqual(["v1/clock"]);
});
