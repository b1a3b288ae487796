import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import type { Screen } from "./screens";

async function openClient(phone: Phone): Promise<void> {
  await pressButton(phone, /Confirmed|Delivered/);
  await pressButton(phone, /, Brooklyn$/);
}

async function repeatLastOrder(phone: Phone): Promise<void> {
  await openClient(phone);
  await pressButton(phone, "Repeat last order");
}

export const REP_ORDER_SCREENS: Screen[] = [
  { route: "/orders" },
  {
    route: "/orders",
    name: "order",
    prepare: (phone) => pressButton(phone, /Confirmed|Delivered/),
  },
  {
    route: "/orders",
    name: "order-visit",
    async prepare(phone) {
      await pressButton(phone, /Confirmed|Delivered/);
      await pressButton(phone, /^Taken by/);
    },
  },
  { route: "/orders", name: "order-client", prepare: openClient },
  { route: "/orders", name: "order-form", prepare: repeatLastOrder },
  {
    route: "/orders",
    name: "order-form-catalog",
    async prepare(phone) {
      await repeatLastOrder(phone);
      await phone.page.getByRole("radio", { name: "All", exact: true }).click();
      await phone.page.getByLabel(/^Quantity of Adhesive/).fill("99999");
      await phone.page.getByLabel(/^Quantity of Baby/).fill("0");
    },
  },
  {
    route: "/orders",
    name: "order-form-discount",
    async prepare(phone) {
      await repeatLastOrder(phone);
      await pressButton(phone, /^Discount on/);
    },
  },
];

export const MANAGER_ORDER_SCREENS: Screen[] = [
  { route: "/approvals?section=orders", name: "approvals-orders" },
  {
    route: "/approvals?section=orders",
    name: "order-review",
    prepare: (phone) => pressButton(phone, /from the catalog/),
  },
  { route: "/all-orders" },
];
