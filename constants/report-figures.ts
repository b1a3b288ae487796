import type { ReportFigures, Schemas } from "@/types/entities";
import type { IconName } from "@/types/icons";
import type { Formatters } from "@/utils/formatters";

export interface FigureDefinition {
  title: string;
  icon: IconName;
  unit: "money" | "percent" | "hours";
  /** How it is counted, in the user's words. */
  definition: string;
  recordKind: Schemas["RecordKind"];
  /** Narrows the records of the kind "orders". */
  channel?: Schemas["OrderChannel"];
  /** True when a rise is neither good nor bad. */
  isNeutral?: boolean;
  /** A decimal string, or null when there is nothing to divide by. */
  getValue(figures: ReportFigures): string | null;
  /** The counts that the value is made of. */
  describe?(figures: ReportFigures, formatters: Formatters): string;
}

const FIGURE_DEFINITIONS = {
  "order-value": {
    title: "Order value",
    icon: "cart-outline",
    unit: "money",
    definition:
      "The total of submitted and confirmed orders, with tax, on the day each was taken. Drafts and cancelled orders are left out. It adds up primary, secondary and direct sales.",
    recordKind: "orders",
    getValue: ({ orderValue }) => orderValue,
    describe: ({ orderCount }, { formatQuantity }) => formatQuantity(orderCount, "order"),
  },
  visits: {
    title: "Visits done",
    icon: "storefront-outline",
    unit: "percent",
    definition:
      "Completed visits out of those planned. Cancelled visits are left out, and completed unplanned visits are counted beside it.",
    recordKind: "visits",
    getValue: ({ completionPct }) => completionPct,
    describe({ visitsPlanned, visitsCompleted, visitsUnplanned }, { formatNumber }) {
      const planned = visitsPlanned
        ? `${formatNumber(visitsCompleted)} of ${formatNumber(visitsPlanned)} planned`
        : "No visits planned";
      return visitsUnplanned ? `${planned} · ${formatNumber(visitsUnplanned)} unplanned` : planned;
    },
  },
  hours: {
    title: "Hours worked",
    icon: "clock-outline",
    unit: "hours",
    definition:
      "The time from check-in to check-out, with managers' corrections. A session counts once it has ended, and overlapping time counts once.",
    recordKind: "attendance",
    isNeutral: true,
    getValue: ({ hoursWorked }) => hoursWorked,
  },
  expenses: {
    title: "Expenses",
    icon: "receipt-text-outline",
    unit: "money",
    definition:
      "Submitted and approved expenses, on the date of the expense. Drafts and rejected expenses are left out.",
    recordKind: "expenses",
    isNeutral: true,
    getValue: ({ expenseTotal }) => expenseTotal,
  },
  tasks: {
    title: "Tasks done",
    icon: "checkbox-marked-circle-outline",
    unit: "percent",
    definition:
      "Tasks that are done, out of those due in the period. A task counts for its current assignee. Cancelled tasks are left out.",
    recordKind: "tasks",
    getValue: ({ taskCompletionPct }) => taskCompletionPct,
    describe: ({ tasksDone, tasksDue }, { formatNumber }) =>
      tasksDue ? `${formatNumber(tasksDone)} of ${formatNumber(tasksDue)} due` : "No tasks due",
  },
  "strike-rate": {
    title: "Strike rate",
    icon: "bullseye-arrow",
    unit: "percent",
    definition:
      "Completed visits with a submitted or confirmed order, out of all completed visits, planned or not.",
    recordKind: "completed-visits",
    getValue: ({ strikeRatePct }) => strikeRatePct,
    describe({ visitsWithOrder, visitsCompleted, visitsUnplanned }, formatters) {
      const visitCount = visitsCompleted + visitsUnplanned;
      if (visitCount === 0) return "No completed visits";
      return `${formatters.formatNumber(visitsWithOrder)} of ${formatters.formatQuantity(visitCount, "visit")}`;
    },
  },
  "average-order": {
    title: "Average order",
    icon: "scale-balance",
    unit: "money",
    definition: "Order value divided by the number of submitted and confirmed orders.",
    recordKind: "orders",
    getValue: ({ averageOrder }) => averageOrder,
    describe: ({ orderCount }, { formatQuantity }) =>
      orderCount ? formatQuantity(orderCount, "order") : "No orders",
  },
  "primary-sales": {
    title: "Primary sales",
    icon: "warehouse",
    unit: "money",
    definition: "The part of order value that distributors ordered from the company.",
    recordKind: "orders",
    channel: "primary",
    getValue: ({ primaryValue }) => primaryValue,
  },
  "secondary-sales": {
    title: "Secondary sales",
    icon: "truck-outline",
    unit: "money",
    definition:
      "The part of order value that clients ordered through a distributor. These goods also count as a primary sale when the distributor buys them.",
    recordKind: "orders",
    channel: "secondary",
    getValue: ({ secondaryValue }) => secondaryValue,
  },
  "direct-sales": {
    title: "Direct sales",
    icon: "storefront-outline",
    unit: "money",
    definition: "The part of order value that clients ordered with no distributor between.",
    recordKind: "orders",
    channel: "direct",
    getValue: ({ directValue }) => directValue,
  },
  collections: {
    title: "Collections",
    icon: "cash-multiple",
    unit: "money",
    definition:
      "Cash, cheques and transfers, on the day each was received. Voided payments are left out.",
    recordKind: "payments",
    getValue: ({ paymentTotal }) => paymentTotal,
    describe: ({ paymentCount }, { formatQuantity }) => formatQuantity(paymentCount, "payment"),
  },
  availability: {
    title: "Shelf availability",
    icon: "clipboard-check-outline",
    unit: "percent",
    definition: "Products found in stock, out of all products checked in shelf audits.",
    recordKind: "audits",
    getValue: ({ availabilityPct }) => availabilityPct,
    describe: ({ productsInStock, productsAudited }, { formatNumber }) =>
      productsAudited
        ? `${formatNumber(productsInStock)} of ${formatNumber(productsAudited)} in stock`
        : "No shelf audits",
  },
} satisfies Record<string, FigureDefinition>;

/** Also the figure's segment in `/reports/[figure]`. */
export type FigureKey = keyof typeof FIGURE_DEFINITIONS;

export const FIGURES: Record<FigureKey, FigureDefinition> = FIGURE_DEFINITIONS;

export function isFigureKey(value: string): value is FigureKey {
  return Object.hasOwn(FIGURES, value);
}
