import { listOccurrences } from "@/utils/schedules";

const MONDAYS = { weekdays: [1], intervalWeeks: 1, startDate: "2026-03-02", endDate: null };

test.each([
  [{}, ["2026-03-02", "2026-03-09", "2026-03-16"]],
  [{ weekdays: [2, 7], intervalWeeks: 2 }, ["2026-03-03", "2026-03-08", "2026-03-17"]],
  [{ endDate: "2026-03-09" }, ["2026-03-02", "2026-03-09"]],
  [{ startDate: "2026-03-20" }, ["2026-03-23", "2026-03-30", "2026-04-06"]],
  [{ startDate: "2026-02-25", intervalWeeks: 2 }, ["2026-03-09", "2026-03-23", "2026-04-06"]],
  [{ weekdays: [] }, []],
])("a Monday schedule with %j is next due on %j", (fields, expectedDates) => {
  expect(listOccurrences({ ...MONDAYS, ...fields }, "2026-03-02", 3)).toEqual(expectedDates);
});
