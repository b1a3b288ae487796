import type { ReportFigures, ReportSummary } from "@/types/entities";
import { addDays } from "@/utils/company-time";

/** The figures of a range without records, unless `fields` sets them. */
export function buildFigures(fields: Partial<ReportFigures> = {}): ReportFigures {
  return {
    from: "2027-02-23",
    to: "2027-03-01",
    visitsPlanned: 0,
    visitsCompleted: 0,
    visitsUnplanned: 0,
    visitsWithOrder: 0,
    completionPct: null,
    strikeRatePct: null,
    orderCount: 0,
    orderValue: "0.00",
    averageOrder: null,
    primaryValue: "0.00",
    secondaryValue: "0.00",
    directValue: "0.00",
    paymentCount: 0,
    paymentTotal: "0.00",
    productsAudited: 0,
    productsInStock: 0,
    availabilityPct: null,
    hoursWorked: "0.00",
    expenseTotal: "0.00",
    expenses: (["travel", "food", "lodging", "other"] as const).map((category) => ({
      category,
      amount: "0.00",
    })),
    tasksDue: 0,
    tasksDone: 0,
    taskCompletionPct: null,
    ...fields,
  };
}

/** The 7 days to Monday 1 March 2027, with all of `totals` on that Monday. */
export function buildSummary(
  totals: Partial<ReportFigures> = {},
  previousTotals: Partial<ReportFigures> = {},
): ReportSummary {
  const dates = Array.from({ length: 7 }, (_, index) => addDays("2027-02-23", index));
  return {
    hasRecords: Object.keys(totals).length > 0,
    totals: buildFigures(totals),
    previousTotals: buildFigures({ from: "2027-02-16", to: "2027-02-22", ...previousTotals }),
    grouping: "day",
    groups: dates.map((date) =>
      buildFigures({ ...(date === "2027-03-01" && totals), from: date, to: date }),
    ),
  };
}
