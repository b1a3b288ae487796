import { createFakeAdapters } from "@/dev/fakes";
import { createAppServices } from "@/services/app-services";

import { getPositionAfter } from "../support/attendance-routes";
import { advanceTime } from "../support/sync-phone";
import { startTrackingPhone } from "../support/tracking-phone";

/** Starts a process over the phone's storage as the system does for an update: in the background. */
async function createHeadlessAdapters(phone) {
  await phone.workspace?.close();
  const { storage, secureStorage } = phone.adapters;
  const adapters = { ...createFakeAdapters({ fetch: phone.server.fetch }), storage, secureStorage };
  adapters.lifecycle.setForeground(false);
  adapters.location.state.setState({
    permission: "precise",
    position: getPositionAfter(1),
    trackingNotice: { title: "Title", body: "Body" },
  });
  await advanceTime(15_000);
  return adapters;
}

async function runTask(adapters) {
  createAppServices(adapters);
  await adapters.location.deliverSample();
}

test("a headless run sends the waiting check-in and the pings before it finishes", async () => {
  const phone = await startTrackingPhone();
  await phone.setOffline(true);
  await phone.checkIn();

  await runTask(await createHeadlessAdapters(phone));

  expect(phone.server.records.list("attendance")).toHaveLength(1);
  expect(phone.acceptedPings).toHaveLength(2);
});

test("a headless run stops updates when nobody is signed in", async () => {
  const phone = await startTrackingPhone();
  await phone.session.signOut();
  const adapters = await createHeadlessAdapters(phone);

  await runTask(adapters);

  expect(adapters.location.state.getState().trackingNotice).toBeNull();
});

test("a headless run keeps updates on when storage cannot be read", async () => {
  const phone = await startTrackingPhone();
  await phone.checkIn();
  const adapters = await createHeadlessAdapters(phone);
  adapters.storage.setReadError(new Error("Storage is locked"));

  await runTask(adapters);

  expect(adapters.location.state.getState().trackingNotice).not.toBeNull();
});

test("samples in the foreground do not cut the outbox's backoff short", async () => {
  const phone = await startTrackingPhone();
  phone.server.injectFault("POST /attendance", { type: "refuse", status: 500, code: "error" });
  await phone.checkIn();

  await phone.adapters.location.deliverSample();

  expect(phone.server.listRequests("POST /attendance")).toHaveLength(1);
});

test("a sample in the background sends a failed photo and its record before it finishes", async () => {
  const phone = await startTrackingPhone();
  await phone.checkIn();
  await phone.setForeground(false);
  phone.server.injectFault("POST /media", { type: "dropRequest" }, 1);
  const [uri] = await phone.adapters.camera.takePhoto();
  await phone.create("expenses", { receiptUrl: await phone.workspace.photos.addPhoto(uri) });

  await phone.adapters.location.deliverSample();

  expect(phone.server.records.list("expenses")).toHaveLength(1);
});
