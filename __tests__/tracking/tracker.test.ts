import { advanceTime } from "../support/sync-phone";
import { startTrackingPhone } from "../support/tracking-phone";

const KOLKATA_OFFSETS = [{ from: "2025-01-01T00:00:00Z", offsetMinutes: 330 }];

async function startCheckedInPhone(options?) {
  const phone = await startTrackingPhone(options);
  await phone.checkIn();
  return phone;
}

test("nothing is tracked before a check-in", async () => {
  const phone = await startTrackingPhone();

  await phone.moveTo(1);

  expect(phone.isTracking()).toBe(false);
  expect(phone.acceptedPings).toEqual([]);
});

test("a check-in starts updates and shows the notice", async () => {
  const phone = await startTrackingPhone();
  await phone.adapters.notifications.requestPermission();

  await phone.checkIn();

  expect(phone.isTracking()).toBe(true);
  expect(phone.adapters.notifications.state.getState().trackingNotice).not.toBeNull();
});

test("an offline check-out stops updates and hides the notice", async () => {
  const phone = await startTrackingPhone();
  await phone.adapters.notifications.requestPermission();
  await phone.checkIn();
  await phone.setOffline(true);

  await phone.checkOut();

  expect(phone.isTracking()).toBe(false);
  expect(phone.adapters.notifications.state.getState().trackingNotice).toBeNull();
});

test("signing out stops updates", async () => {
  const phone = await startCheckedInPhone();

  await phone.session.signOut();

  expect(phone.isTracking()).toBe(false);
});

test("updates stop at 23:59 company time, offline and in the background", async () => {
  const phone = await startCheckedInPhone({ utcOffsets: KOLKATA_OFFSETS });
  await phone.setOffline(true);
  await phone.setForeground(false);

  jest.setSystemTime(new Date("2027-03-01T23:58:59+05:30"));
  await phone.adapters.location.deliverSample();
  expect(phone.isTracking()).toBe(true);

  jest.setSystemTime(new Date("2027-03-01T23:59:00+05:30"));
  await phone.adapters.location.deliverSample();
  expect(phone.isTracking()).toBe(false);
});

test("updates stop when the server discards pings of a session that a manager closed", async () => {
  const phone = await startCheckedInPhone();
  await phone.setForeground(false);
  const [{ id }] = phone.server.records.list("attendance");
  phone.server.records.put("attendance", { id, checkOutAt: new Date().toISOString() });
  phone.server.addRoute("POST /pings", () => ({ status: 200, body: { discardedCount: 1 } }));

  await phone.moveTo(1);

  expect(phone.isTracking()).toBe(false);
});

test("updates resume after an offline restart", async () => {
  const phone = await startCheckedInPhone();

  await phone.restart({ isOffline: true });

  expect(phone.isTracking()).toBe(true);
});

test("a return to the foreground restarts updates that the system ended", async () => {
  const phone = await startCheckedInPhone();
  await phone.setForeground(false);
  await phone.adapters.location.stopUpdates();

  await phone.setForeground(true);

  expect(phone.isTracking()).toBe(true);
});

test("the status is interrupted while location services are off", async () => {
  const phone = await startCheckedInPhone();

  phone.adapters.location.state.setState({ hasServicesEnabled: false });
  await advanceTime(15_000);
  expect(phone.getTrackingStatus()).toBe("interrupted");

  phone.adapters.location.state.setState({ hasServicesEnabled: true });
  await advanceTime(15_000);
  expect(phone.getTrackingStatus()).toBe("active");
});

test("the status is weakSignal after 3 minutes without a fix", async () => {
  const phone = await startCheckedInPhone();
  phone.adapters.location.state.setState({ position: null });

  await advanceTime(195_000);

  expect(phone.getTrackingStatus()).toBe("weakSignal");
});
