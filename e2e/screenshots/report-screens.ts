import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import type { Screen } from "./screens";

async function choosePeriod(phone: Phone, name: string): Promise<void> {
  await pressButton(phone, "Last 7 days");
  await phone.page.getByRole("radio", { name }).click();
}

function scrollToHeading({ page }: Phone, name: string): Promise<void> {
  return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

export const REPORT_SCREENS: Screen[] = [
  { route: "/reports" },
  {
    route: "/reports",
    name: "reports-30-days",
    prepare: (phone) => choosePeriod(phone, "Last 30 days"),
  },
  {
    route: "/reports",
    name: "reports-hours",
    prepare: (phone) => scrollToHeading(phone, "Hours worked"),
  },
  {
    route: "/reports",
    name: "reports-rankings",
    prepare: (phone) => scrollToHeading(phone, "Tasks"),
  },
  {
    route: "/reports",
    name: "reports-custom-dates",
    prepare: (phone) => choosePeriod(phone, "Custom dates"),
  },
  { route: "/reports", name: "reports-export", prepare: (phone) => pressButton(phone, "Export") },
  { route: "/reports/visits" },
  { route: "/reports/expenses" },
  {
    route: "/reports/order-value",
    name: "reports-by-day",
    prepare: (phone) => phone.page.getByRole("tab", { name: "By day" }).click(),
  },
  {
    route: "/reports",
    name: "reports-period",
    prepare: (phone) => pressButton(phone, "Last 7 days"),
  },
  {
    route: "/reports",
    name: "reports-ranked-orders",
    prepare: (phone) => pressButton(phone, /\d+ units/),
  },
];
