import { EXPENSE_CATEGORIES } from "@/constants/expenses";
import { FIGURES, type FigureKey } from "@/constants/report-figures";
import type { ChartColumn, ChartKind } from "@/types/charts";
import type { ReportFigures, ReportSummary } from "@/types/entities";

import type { Formatters } from "./formatters";
import { formatFigureValue, getGroupLabels } from "./report-text";

export interface ReportChart {
  figureKey: FigureKey;
  title: string;
  kind: ChartKind;
  columns: ChartColumn[];
  /** The names of `total` and `value`, for the kind "pairs". */
  legend?: [string, string];
  /** Stands before the change on the previous period. */
  caption: string;
  /** Replaces a chart whose columns are all zero. */
  emptyMessage: string;
}

/** The five charts, in display order. */
export function buildReportCharts(summary: ReportSummary, formatters: Formatters): ReportChart[] {
  const { totals, grouping, groups } = summary;
  const { formatNumber, formatQuantity } = formatters;

  function formatTotal(key: FigureKey): string {
    return formatFigureValue(FIGURES[key].unit, FIGURES[key].getValue(totals), formatters);
  }

  function formatFraction(value: number, total: number): string {
    return `${formatNumber(value)} of ${formatNumber(total)}`;
  }

  function buildColumns(key: FigureKey): ChartColumn[] {
    const { unit, getValue } = FIGURES[key];
    return groups.map((group) => ({
      ...getGroupLabels(group.from, summary, formatters),
      value: Number(getValue(group)),
      valueText: formatFigureValue(unit, getValue(group), formatters),
    }));
  }

  function buildPairs(getCounts: (group: ReportFigures) => [number, number]): ChartColumn[] {
    return groups.map((group) => {
      const [value, total] = getCounts(group);
      const valueText = total ? formatFraction(value, total) : "None";
      return { ...getGroupLabels(group.from, summary, formatters), value, total, valueText };
    });
  }

  const { visitsPlanned, visitsCompleted, visitsUnplanned, tasksDue, tasksDone } = totals;
  const visitCaptions = [
    visitsPlanned && `${formatTotal("visits")} done`,
    visitsUnplanned && `${formatNumber(visitsUnplanned)} unplanned`,
  ];
  return [
    {
      figureKey: "visits",
      title: visitsPlanned ? `Visits: ${formatFraction(visitsCompleted, visitsPlanned)}` : "Visits",
      kind: "pairs",
      columns: buildPairs((group) => [group.visitsCompleted, group.visitsPlanned]),
      legend: ["Planned", "Done"],
      caption: visitCaptions.filter(Boolean).join(" · "),
      emptyMessage: "No visits were planned in this period.",
    },
    {
      figureKey: "order-value",
      title: `Order value by ${grouping}`,
      kind: groups.length > 1 ? "area" : "bars",
      columns: buildColumns("order-value"),
      caption: totals.orderCount
        ? `${formatTotal("order-value")} from ${formatQuantity(totals.orderCount, "order")}`
        : "",
      emptyMessage: "No order value in this period.",
    },
    {
      figureKey: "hours",
      title: "Hours worked",
      kind: "bars",
      columns: buildColumns("hours"),
      caption: Number(totals.hoursWorked) ? `${formatTotal("hours")} in total` : "",
      emptyMessage: "No hours yet. They count from check-out.",
    },
    {
      figureKey: "expenses",
      title: "Expenses",
      kind: "bars",
      columns: totals.expenses.map(({ category, amount }) => ({
        axisLabel: EXPENSE_CATEGORIES[category].label,
        label: EXPENSE_CATEGORIES[category].label,
        value: Number(amount),
        valueText: formatFigureValue("money", amount, formatters),
      })),
      caption: Number(totals.expenseTotal) ? `${formatTotal("expenses")} in total` : "",
      emptyMessage: "No expenses in this period.",
    },
    {
      figureKey: "tasks",
      title: tasksDue ? `Tasks: ${formatFraction(tasksDone, tasksDue)}` : "Tasks",
      kind: "pairs",
      columns: buildPairs((group) => [group.tasksDone, group.tasksDue]),
      legend: ["Due", "Done"],
      caption: tasksDue ? `${formatTotal("tasks")} done` : "",
      emptyMessage: "No tasks were due in this period.",
    },
  ];
}
