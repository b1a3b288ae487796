import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

/** Uses the date of a mileage claim, which is a day with a visit route. */
async function openRouteEstimate(phone: Phone): Promise<void> {
  await pressButton(phone, /Travel.*Submitted/);
  await pressButton(phone, "Edit expense");
  await pressButton(phone, /^Use visit route/);
}

export const REP_EXPENSE_SCREENS: Screen[] = [
  { route: "/expenses" },
  { route: "/expenses/new" },
  { route: "/expenses", name: "expense-estimate", prepare: openRouteEstimate },
  {
    route: "/expenses",
    name: "expense-rejected",
    prepare: (phone) => pressButton(phone, /\d.*Rejected/),
  },
  createScreen("/expenses", "expense-draft-delete", /\d.*Draft/, /Delete draft/),
  { route: "/my-reports" },
  createScreen(
    "/my-reports",
    "field-report-delete",
    /Market|Competitor|Stock|Issue/,
    /Delete report/,
  ),
  { route: "/field-reports/new" },
];

export const MANAGER_EXPENSE_SCREENS: Screen[] = [
  { route: "/approvals?section=expenses", name: "approvals-expenses" },
  {
    route: "/approvals?section=expenses",
    name: "expense-review",
    prepare: (phone) => pressButton(phone, /Lunch|Price cards|One night/),
  },
  {
    route: "/approvals?section=expenses",
    name: "expense-rejection",
    async prepare(phone) {
      await pressButton(phone, "Filter");
      await pressButton(phone, /^Reject .* for/);
      await pressButton(phone, "Reject expense");
    },
  },
  { route: "/expense-history" },
  { route: "/field-reports" },
  {
    route: "/field-reports",
    name: "field-report",
    prepare: (phone) => pressButton(phone, /Market|Competitor|Stock|Issue/),
  },
];
