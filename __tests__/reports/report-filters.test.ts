import { dateRangeSchema, getPreviousRange, getReportRange } from "@/utils/report-filters";

const TODAY = "2027-03-31";

test.each([
  ["today", "2027-03-31", "2027-03-31", "2027-03-30", "2027-03-30"],
  ["last7Days", "2027-03-25", "2027-03-31", "2027-03-18", "2027-03-24"],
  ["lastWeek", "2027-03-22", "2027-03-28", "2027-03-15", "2027-03-21"],
  ["last30Days", "2027-03-02", "2027-03-31", "2027-01-31", "2027-03-01"],
  ["thisMonth", "2027-03-01", "2027-03-31", "2027-02-01", "2027-02-28"],
  ["lastMonth", "2027-02-01", "2027-02-28", "2027-01-01", "2027-01-31"],
  ["thisYear", "2027-01-01", "2027-03-31", "2026-01-01", "2026-03-31"],
] as const)("%s is %s to %s, compared with %s to %s", (period, ...dates) => {
  const range = getReportRange({ period }, TODAY);
  const previousRange = getPreviousRange(period, range);

  expect([range.from, range.to, previousRange.from, previousRange.to]).toEqual(dates);
});

test.each([
  ["2027-03-02", "2027-03-01", "The last day can't be before the first day."],
  ["2026-01-01", "2027-01-02", "A report covers at most 366 days."],
])("the range %s to %s is refused", (from, to, message) => {
  expect(dateRangeSchema.safeParse({ from, to }).error?.issues).toMatchObject([{ message }]);
});

test("a range of exactly 366 days is accepted", () => {
  expect(dateRangeSchema.safeParse({ from: "2026-01-01", to: "2027-01-01" }).success).toBe(true);
});
