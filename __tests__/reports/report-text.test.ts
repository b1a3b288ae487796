import { buildSummary } from "@/__tests__/support/report-records";
import { FIGURES } from "@/constants/report-figures";
import { formatAxisValue, getAxisMax, listLabelIndexes } from "@/utils/chart-axes";
import { createCompanyTime } from "@/utils/company-time";
import { createFormatters } from "@/utils/formatters";
import { calculateChange, formatDateRange } from "@/utils/report-text";

const FORMATTERS = createFormatters({
  locale: "en-US",
  uses24HourClock: false,
  currency: "USD",
  companyTime: createCompanyTime([]),
});

function getChange(figureKey, field, value, previousValue) {
  const summary = buildSummary({ [field]: value }, { [field]: previousValue });
  return calculateChange(FIGURES[figureKey], summary, FORMATTERS);
}

describe("a change", () => {
  test.each([
    ["112.00", "+12%", "good"],
    ["99.60", "−0.4%", "bad"],
    ["100.00", "No change", "neutral"],
  ])("of an amount from 100.00 to %s is %s", (value, text, sentiment) => {
    expect(getChange("order-value", "orderValue", value, "100.00")).toEqual({ text, sentiment });
  });

  test("of a percentage is in points", () => {
    expect(getChange("visits", "completionPct", "75.0", "0.0").text).toBe("+75 pts");
  });

  test("of expenses is neither good nor bad", () => {
    expect(getChange("expenses", "expenseTotal", "20.00", "10.00").sentiment).toBe("neutral");
  });

  test("from an amount of zero is unknown", () => {
    expect(getChange("order-value", "orderValue", "50.00", "0.00")).toBeNull();
  });

  test("from a period without a ratio is unknown", () => {
    expect(getChange("visits", "completionPct", "75.0", null)).toBeNull();
  });
});

test("a range that leaves this year names its years", () => {
  expect(formatDateRange({ from: "2026-12-13", to: "2027-01-11" }, "2027-01-11", FORMATTERS)).toBe(
    "Dec 13, 2026 to Jan 11, 2027",
  );
});

describe("an axis", () => {
  test.each([
    [0.4, 2],
    [3, 4],
    [56, 60],
    [11_240, 12_000],
  ])("for values up to %d ends at %d", (maxValue, expected) => {
    expect(getAxisMax(maxValue)).toBe(expected);
  });

  test("shortens large values", () => {
    const labels = [800, 1500, 2e6].map((value) => formatAxisValue(value, FORMATTERS));

    expect(labels).toEqual(["800", "1.5k", "2M"]);
  });

  test("spaces the labels evenly when not all fit", () => {
    expect(listLabelIndexes(30, 5)).toEqual([2, 8, 14, 20, 26]);
  });
});
