import { requireData } from "./support/api";
import { listAttendance } from "./support/attendance";
import { expect, test } from "./support/fixtures";
import { type OfflineDay, workOfflineDay } from "./support/offline-day";
import { fetchVisits } from "./support/visits";

const DAY_TIMEOUT_MS = 120_000;

let day: OfflineDay;

// The tests only read, so they share one day in one worker.
test.describe.configure({ mode: "default" });

test.beforeAll(async ({ company, openPhone }) => {
  test.setTimeout(DAY_TIMEOUT_MS);
  const phone = await openPhone(undefined, { location: { permission: "precise" } });
  day = await workOfflineDay(company, phone);
});

async function fetchOrders() {
  const { items } = await requireData(day.company.manager.api.GET("/orders"));
  return items.sort((first, second) => first.orderedAt.localeCompare(second.orderedAt));
}

test("the server's day end marks every visit missed while the phone is offline", () => {
  expect(day.visitsAtDayEnd.map(({ status }) => status)).toEqual(["missed", "missed", "missed"]);
});

test("the attendance arrives once, on its date, with the real check-out time", async () => {
  expect(await listAttendance(day.company.manager)).toMatchObject([
    { date: day.date, status: "closed", checkOutAt: day.getInstant("17:30"), hoursWorked: 8.5 },
  ]);
});

test("the worked visits replace missed on their date, and the other stays missed", async () => {
  expect(await fetchVisits(day.company.manager)).toMatchObject([
    { plannedDate: day.date, status: "completed", outcome: "ordered" },
    { plannedDate: day.date, status: "completed", outcome: "ordered" },
    { plannedDate: day.date, status: "missed" },
  ]);
});

test("each visit keeps the times at which it started and ended", async () => {
  expect(await fetchVisits(day.company.manager)).toMatchObject([
    { startAt: day.getInstant("10:00"), endAt: day.getInstant("10:25") },
    { startAt: day.getInstant("14:00"), endAt: day.getInstant("14:40") },
    { startAt: null, endAt: null },
  ]);
});

test("notes arrive, also those typed just before the restart", async () => {
  expect((await fetchVisits(day.company.manager)).map(({ notes }) => notes)).toEqual([
    "Notes on Harbor Pharmacy",
    "Notes on Maple Street Market",
    "",
  ]);
});

test("each photo is on its visit once, and the manager can download it", async () => {
  const { manager } = day.company;
  const visits = await fetchVisits(manager);
  expect(visits.map(({ photoUrls }) => photoUrls.length)).toEqual([1, 1, 0]);

  for (const url of visits.flatMap(({ photoUrls }) => photoUrls)) {
    const params = { path: { id: url.replace("/media/", "") } };
    const photo = await requireData(manager.api.GET("/media/{id}", { params, parseAs: "blob" }));
    expect(photo.type).toBe("image/jpeg");
  }
});

test("each order arrives once, on its visit, and counts for the day it was taken", async () => {
  const visits = await fetchVisits(day.company.manager);

  expect(await fetchOrders()).toMatchObject([
    { visitId: visits[0]?.id, date: day.date, status: "submitted", total: "525.00" },
    { visitId: visits[1]?.id, date: day.date, status: "submitted", total: "210.00" },
  ]);
});
