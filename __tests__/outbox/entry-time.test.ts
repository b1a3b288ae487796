import { startPhone } from "../support/sync-phone";

const CLOCK_ERROR_MS = 75 * 60_000;

test("entries use the server's time when the phone's clock is wrong", async () => {
  const phone = await startPhone();
  phone.server.clockOffsetMs = CLOCK_ERROR_MS;

  await phone.synchronize();

  expect(phone.workspace.outbox.getEntryTime()).toBe("2027-03-01T10:15:00.000Z");
});

test("the clock offset survives a restart without network", async () => {
  const phone = await startPhone();
  phone.server.clockOffsetMs = CLOCK_ERROR_MS;
  await phone.synchronize();

  await phone.launch({ isOffline: true });
  jest.setSystemTime(new Date("2027-03-01T11:00Z"));

  expect(phone.workspace.outbox.getEntryTime()).toBe("2027-03-01T12:15:00.000Z");
});

test("entry times do not decrease when the phone's clock is set back", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);
  jest.setSystemTime(new Date("2027-03-01T12:00Z"));
  await phone.create("orders");

  jest.setSystemTime(new Date("2027-03-01T10:00Z"));
  await phone.create("orders");

  expect(phone.items[1].enteredAt).toBe("2027-03-01T12:00:00.000Z");
});
