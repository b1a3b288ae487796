import { getApiUrl } from "../support/api";
import type { Phone } from "../support/phone";
import { pressButton, waitForToastEnd } from "./actions";
import type { Screen } from "./screens";

async function openClient(phone: Phone): Promise<void> {
  await pressButton(phone, /Confirmed|Delivered/);
  await pressButton(phone, /, (Brooklyn|Queens)/);
}

async function repeatLastOrder(phone: Phone): Promise<void> {
  await openClient(phone);
  await pressButton(phone, "Repeat last order");
}

/** Offline, so that the demo company stays unchanged for the other screens. */
async function openNewDraft(phone: Phone): Promise<void> {
  await repeatLastOrder(phone);
  await phone.setAirplaneMode(true);
  await pressButton(phone, "Save draft");
  await pressButton(phone, /Draft order/);
  await waitForToastEnd(phone, "Draft saved");
}

/** The request is answered here, so the server stores no order. */
async function openRefusedOrder(phone: Phone): Promise<void> {
  await repeatLastOrder(phone);
  await phone.page.route(`${getApiUrl()}/orders`, (route) =>
    route.fulfill({
      status: 422,
      headers: { "access-control-expose-headers": "*", "x-server-time": new Date().toISOString() },
      json: { code: "validation_failed", message: "Invalid order.", fields: {} },
    }),
  );
  await pressButton(phone, "Submit order");
  await phone.page.getByText("Couldn't send").first().waitFor({ state: "attached" });
  await phone.navigate("/sync");
  await waitForToastEnd(phone, "Order submitted");
}

export const REP_ORDER_SCREENS: Screen[] = [
  { route: "/orders" },
  { route: "/orders", name: "orders-status", prepare: (phone) => pressButton(phone, "Any status") },
  {
    route: "/orders",
    name: "order-deliver",
    async prepare(phone) {
      await pressButton(phone, /Confirmed/);
      await pressButton(phone, "Mark delivered");
    },
  },
  {
    route: "/orders",
    name: "order-form-note",
    async prepare(phone) {
      await repeatLastOrder(phone);
      await pressButton(phone, "Order note");
    },
  },
  { route: "/orders", name: "order-draft", prepare: openNewDraft },
  {
    route: "/orders",
    name: "order-draft-delete",
    async prepare(phone) {
      await openNewDraft(phone);
      await pressButton(phone, "Delete draft");
    },
  },
  { route: "/orders", name: "sync-refused", prepare: openRefusedOrder },
  {
    route: "/orders",
    name: "sync-discard",
    async prepare(phone) {
      await openRefusedOrder(phone);
      await pressButton(phone, "Discard");
    },
  },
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
  {
    route: "/approvals?section=orders",
    name: "order-cancel",
    prepare: (phone) => pressButton(phone, /^Cancel Order/),
  },
  { route: "/all-orders" },
];
