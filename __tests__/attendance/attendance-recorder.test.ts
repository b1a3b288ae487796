import { START_POSITION } from "../support/attendance-routes";
import { advanceTime } from "../support/sync-phone";
import { startTrackingPhone } from "../support/tracking-phone";

let phone;

beforeEach(async () => {
  phone = await startTrackingPhone();
});

const listServerSessions = () => phone.server.records.list("attendance");

test("two concurrent check-ins create one record", async () => {
  await Promise.all([phone.checkIn(), phone.checkIn()]);

  expect(phone.server.listRequests("POST /attendance")).toHaveLength(1);
});

test("two concurrent check-outs send one change", async () => {
  await phone.checkIn();

  await Promise.all([phone.checkOut(), phone.checkOut()]);

  expect(phone.server.listRequests("PATCH /attendance/*")).toHaveLength(1);
});

test("a check-in with poor accuracy is recorded with its accuracy and mocked flag", async () => {
  await phone.checkIn({ ...START_POSITION, accuracyM: 850, mocked: true });

  expect(listServerSessions()).toMatchObject([{ checkInAccuracyM: 850, checkInMocked: true }]);
});

test("a check-in is dated in the company's timezone", async () => {
  const utcOffsets = [{ from: "2025-01-01T00:00:00Z", offsetMinutes: 330 }];
  phone = await startTrackingPhone({ utcOffsets });
  await phone.setOffline(true);
  jest.setSystemTime(new Date("2027-03-02T05:00+05:30"));

  await phone.checkIn();

  expect(await phone.read("attendance")).toMatchObject([{ date: "2027-03-02" }]);
});

test("yesterday's open record does not block an offline check-in", async () => {
  await phone.checkIn();
  await phone.setOffline(true);
  jest.setSystemTime(new Date("2027-03-02T08:00Z"));

  await phone.checkIn();

  const dates = (await phone.read("attendance")).map((session) => session.date);
  expect(dates).toEqual(["2027-03-01", "2027-03-02"]);
});

test("a second check-in waits for the check-out before it", async () => {
  await phone.checkIn();
  phone.server.injectFault("PATCH /attendance/*", { type: "refuse", status: 422, code: "invalid" });
  await phone.checkOut();

  await phone.checkIn();

  expect(phone.server.listRequests("POST /attendance")).toHaveLength(1);
});

test("a check-out stores the position", async () => {
  await phone.checkIn();

  await phone.checkOut();

  expect(listServerSessions()).toMatchObject([{ checkOutLat: START_POSITION.lat }]);
});

test.each([
  ["there is no fix", { position: null }],
  ["location is denied", { permission: "denied" }],
])("a check-out is recorded without a position when %s", async (_title, locationState) => {
  await phone.checkIn();
  phone.adapters.location.state.setState(locationState);

  await phone.checkOut();

  const [{ body }] = phone.server.listRequests("PATCH /attendance/*");
  expect(body).toEqual({ checkOutAt: "2027-03-01T09:00:00.000Z" });
});

test("a check-out waits at most 3 s for a fix", async () => {
  await phone.checkIn();
  phone.adapters.location.getCurrentPosition = () => new Promise(() => {});

  void phone.workspace.attendance.checkOut();
  await advanceTime(3_000);

  expect(listServerSessions()).toMatchObject([{ status: "closed" }]);
});
