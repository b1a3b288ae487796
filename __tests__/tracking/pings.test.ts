import { getPositionAfter, putSession, START_POSITION } from "../support/attendance-routes";
import { advanceTime, createIdentity } from "../support/sync-phone";
import { startTrackingPhone } from "../support/tracking-phone";

let phone;

beforeEach(async () => {
  phone = await startTrackingPhone();
});

const listPingTimes = () => phone.acceptedPings.map(({ at }) => at.slice(11, 19));

test("the first ping goes out at once, with the check-in's time and the battery level", async () => {
  await phone.checkIn();

  const [session] = phone.server.records.list("attendance");
  expect(phone.acceptedPings).toEqual([
    { ...START_POSITION, attendanceId: session.id, at: session.checkInAt, battery: 82 },
  ]);
});

test("a stationary phone in the background sends a ping every 2 minutes", async () => {
  await phone.checkIn();
  await phone.setForeground(false);

  for (let sample = 0; sample < 17; sample++) await advanceTime(15_000);

  expect(listPingTimes()).toEqual(["09:00:00", "09:02:00", "09:04:00"]);
});

test("pings carry the server's time when the phone's clock is wrong", async () => {
  phone.server.clockOffsetMs = 75 * 60_000;
  await phone.synchronize();
  await phone.checkIn();

  await phone.moveTo(1);

  expect(listPingTimes()).toEqual(["10:15:00", "10:15:01"]);
});

test("a fix from before the check-in is not a ping", async () => {
  await phone.checkIn({ ...START_POSITION, accuracyM: 500 });

  await phone.workspace.tracker.recordPositions([{ ...START_POSITION, timestamp: Date.now() - 1 }]);
  await advanceTime();

  expect(phone.acceptedPings).toEqual([]);
});

test("pings collected offline survive a restart and go out in one batch", async () => {
  await phone.setOffline(true);
  await phone.checkIn();
  await phone.moveTo(1);
  await phone.moveTo(2);

  await phone.restart();

  expect(listPingTimes()).toEqual(["09:00:00", "09:00:01", "09:00:02"]);
  expect(phone.server.listRequests("POST /pings")).toHaveLength(1);
});

test("the ping rule continues across a restart", async () => {
  await phone.checkIn();
  await phone.restart();

  await advanceTime(15_000);

  expect(phone.acceptedPings).toHaveLength(1);
});

test("a backlog is split into batches of 500", async () => {
  await phone.checkIn();
  await phone.setOffline(true);
  const positions = Array.from({ length: 501 }, (_, index) => ({
    ...getPositionAfter(index + 1),
    timestamp: Date.now() + (index + 1) * 15_000,
  }));
  jest.setSystemTime(positions.at(-1).timestamp);
  await phone.workspace.tracker.recordPositions(positions);

  await phone.setOffline(false);

  const batchSizes = phone.server.listRequests("POST /pings").map(({ body }) => body.pings.length);
  expect(batchSizes).toEqual([1, 500, 1]);
});

test("pings wait until their check-in is acknowledged", async () => {
  phone.server.injectFault("POST /attendance", { type: "delay", delayMs: 5_000 });
  await phone.checkIn();
  await phone.moveTo(1);
  expect(phone.server.listRequests("POST /pings")).toEqual([]);

  await advanceTime(5_000);

  expect(phone.acceptedPings).toHaveLength(2);
});

test("pings follow the session id that the phone adopts", async () => {
  await phone.setOffline(true);
  await phone.checkIn();
  const { id } = putSession(phone.server, { checkInAt: "2027-03-01T08:00:00.000Z" });
  const refusal = { status: 409, code: "attendance_already_open", fields: { id } };
  phone.server.injectFault("POST /attendance", { type: "refuse", ...refusal });

  await phone.setOffline(false);

  expect(phone.acceptedPings.map((ping) => ping.attendanceId)).toEqual([id]);
});

test("a slow ping upload neither delays a check-out nor counts as pending", async () => {
  phone.server.injectFault("POST /pings", { type: "delay", delayMs: 20_000 });
  await phone.checkIn();

  await phone.checkOut();

  expect(phone.server.records.list("attendance")[0].status).toBe("closed");
  expect(phone.items).toEqual([]);
});

test("a dropped batch is sent again", async () => {
  phone.server.injectFault("POST /pings", { type: "dropRequest" });
  await phone.checkIn();
  phone.server.clearFaults();

  await advanceTime(15_000);

  expect(listPingTimes()).toEqual(["09:00:00"]);
});

test("a batch refused as invalid does not block later pings", async () => {
  const refusal = { type: "refuse", status: 422, code: "validation_failed" };
  phone.server.injectFault("POST /pings", refusal, 1);
  await phone.checkIn();

  await phone.moveTo(1);

  expect(listPingTimes()).toEqual(["09:00:01"]);
});

test("another member on the phone sends none of the first member's pings", async () => {
  await phone.checkIn();
  await phone.setOffline(true);
  await phone.moveTo(1);
  await phone.session.signOut();
  await phone.setOffline(false);

  phone.server.setIdentity(createIdentity("Marcus"));
  await phone.signIn();
  await advanceTime(15_000);

  expect(listPingTimes()).toEqual(["09:00:00"]);
});

test("a full disk does not make a sent batch repeat without pause", async () => {
  await phone.checkIn();
  await phone.setOffline(true);
  await phone.moveTo(1);
  phone.adapters.storage.setWriteError(new Error("disk full"));
  // Ends a loop, which would otherwise hang this test.
  phone.server.addRoute("POST /pings", () => {
    if (phone.server.listRequests("POST /pings").length > 10) {
      phone.adapters.storage.setWriteError(null);
    }
    return { status: 200, body: { acceptedCount: 1, discardedCount: 0 } };
  });

  await phone.setOffline(false);

  expect(phone.server.listRequests("POST /pings")).toHaveLength(2);
});

test("a ping is kept when the battery level cannot be read", async () => {
  phone.adapters.battery.getPercentage = () => Promise.reject(new Error("unavailable"));

  await phone.checkIn();

  expect(phone.acceptedPings).toMatchObject([{ battery: null }]);
});
