import { createCompanyTime } from "@/utils/company-time";
import { createFormatters, formatAge, formatDuration } from "@/utils/formatters";

const companyTime = createCompanyTime([{ from: "2025-01-01T00:00:00Z", offsetMinutes: 330 }]);
const german = createFormatters({
  locale: "de-DE",
  uses24HourClock: true,
  currency: "EUR",
  companyTime,
});

test("a time is shown in the company's timezone", () => {
  expect(german.formatTime("2027-03-01T03:30:00Z")).toBe("09:00");
});

test("a 12-hour time has no space at which a line can break", () => {
  const american = createFormatters({
    locale: "en-US",
    uses24HourClock: false,
    currency: "USD",
    companyTime,
  });
  expect(american.formatWallClockTime("10:34")).toBe("10:34\u00a0AM");
});

test("money uses the phone's separators and the company's currency", () => {
  expect(german.formatMoney("1234.50")).toBe("1.234,50\u00a0€");
});

test.each([
  ["8.875", "8,875%"],
  ["5.000", "5%"],
])("the percentage %s is %s", (percentage, expected) => {
  expect(german.formatPercent(percentage)).toBe(expected);
});

test.each([
  [143, "140 m"],
  [998, "1,0 km"],
  [11_420, "11,4 km"],
])("%i meters is %s", (meters, expected) => {
  expect(german.formatDistance(meters)).toBe(expected);
});

test("a duration shows hours and whole minutes", () => {
  expect(formatDuration((162 * 60 + 59) * 1000)).toBe("2 h 42 min");
});

test("a time in the future has the age 'just now'", () => {
  expect(formatAge(-5_000)).toBe("just now");
});
