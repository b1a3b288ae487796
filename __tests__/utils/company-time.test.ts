import { createCompanyTime, getWeekStart } from "@/utils/company-time";

const kolkata = createCompanyTime([{ from: "2025-01-01T00:00:00Z", offsetMinutes: 330 }]);
const kathmandu = createCompanyTime([{ from: "2025-01-01T00:00:00Z", offsetMinutes: 345 }]);
const newYork = createCompanyTime([
  { from: "2026-11-01T06:00:00Z", offsetMinutes: -300 },
  { from: "2027-03-14T07:00:00Z", offsetMinutes: -240 },
  { from: "2027-11-07T06:00:00Z", offsetMinutes: -300 },
]);

test("05:00 on 1 March in Kolkata is 1 March", () => {
  expect(kolkata.getDate("2027-02-28T23:30:00Z")).toBe("2027-03-01");
});

test("a :45 offset applies to the time", () => {
  expect(kathmandu.getTime("2027-03-01T03:15:00Z")).toBe("09:00");
});

test.each([
  ["before the spring change", "2027-03-14", "01:30", "2027-03-14T06:30:00.000Z"],
  ["skipped by the spring change", "2027-03-14", "02:30", "2027-03-14T07:30:00.000Z"],
  ["after the spring change", "2027-03-14", "23:59", "2027-03-15T03:59:00.000Z"],
  ["repeated by the autumn change", "2027-11-07", "01:30", "2027-11-07T05:30:00.000Z"],
  ["after the autumn change", "2027-11-07", "23:59", "2027-11-08T04:59:00.000Z"],
])("a time %s converts to its instant", (_title, date, time, expected) => {
  expect(newYork.toInstant(date, time)).toBe(expected);
});

test("a Sunday belongs to the week of the Monday before it", () => {
  expect(getWeekStart("2027-01-17")).toBe("2027-01-11");
});
