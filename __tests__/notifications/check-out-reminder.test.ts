import { startTrackingPhone } from "../support/tracking-phone";

function listReminderTimes({ adapters }) {
  const { scheduledAlerts } = adapters.notifications.state.getState();
  return scheduledAlerts.map(({ timestampMs }) => new Date(timestampMs).toISOString());
}

test("an offline check-in schedules a reminder for 10 hours later", async () => {
  const phone = await startTrackingPhone();
  await phone.setOffline(true);

  await phone.checkIn();

  expect(listReminderTimes(phone)).toEqual(["2027-03-01T19:00:00.000Z"]);
});

test("a check-out cancels the reminder", async () => {
  const phone = await startTrackingPhone();
  await phone.checkIn();

  await phone.checkOut();

  expect(listReminderTimes(phone)).toEqual([]);
});

test("no reminder is scheduled when the day ends first", async () => {
  const utcOffsets = [{ from: "2025-01-01T00:00:00Z", offsetMinutes: 6 * 60 }];
  const phone = await startTrackingPhone({ utcOffsets });

  await phone.checkIn();

  expect(listReminderTimes(phone)).toEqual([]);
});
