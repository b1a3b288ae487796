import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import type { Screen } from "./screens";

const DISTRIBUTOR_NAME = /Navy Yard Wholesale/;

function createTabScreen(tab: string): Screen {
  return {
    route: "/distributors",
    name: `distributor-${tab.toLowerCase()}`,
    async prepare(phone) {
      await pressButton(phone, DISTRIBUTOR_NAME);
      await phone.page.getByRole("tab", { name: tab }).click();
    },
  };
}

/** Offline, so that the demo company stays unchanged for the other screens. */
async function openStockCount(phone: Phone): Promise<void> {
  const { page } = phone;
  await page.getByPlaceholder("Search").first().fill("Navy Yard Wholesale");
  await pressButton(phone, DISTRIBUTOR_NAME);
  await phone.setAirplaneMode(true);
  await pressButton(phone, /^Start visit/);
  await pressButton(phone, "Check in and start");
  await pressButton(phone, "Stock count");
  const inputs = page.getByLabel(/^Count of/);
  await inputs.nth(0).fill("12");
  await inputs.nth(1).fill("240");
  await page.getByText("Visit started").waitFor({ state: "hidden" });
}

export const REP_DISTRIBUTOR_SCREENS: Screen[] = [
  { route: "/clients", name: "stock-count-form", prepare: openStockCount },
  {
    route: "/clients",
    name: "stock-count",
    async prepare(phone) {
      await openStockCount(phone);
      await pressButton(phone, "Save count");
      await pressButton(phone, /^Counted at/);
    },
  },
];

export const MANAGER_DISTRIBUTOR_SCREENS: Screen[] = [
  { route: "/distributors" },
  ...["Overview", "Stock", "Deliveries", "Outlets"].map(createTabScreen),
  {
    route: "/distributors",
    name: "distributor-pick-list",
    async prepare(phone) {
      await createTabScreen("Deliveries").prepare?.(phone);
      await pressButton(phone, "Share pick list");
    },
  },
  {
    route: "/distributors",
    name: "distributor-order",
    async prepare(phone) {
      await createTabScreen("Deliveries").prepare?.(phone);
      await pressButton(phone, /#\d+ · /);
    },
  },
];
