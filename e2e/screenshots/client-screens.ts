import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

export const REP_CLIENT_SCREENS: Screen[] = [
  { route: "/clients" },
  { route: "/clients", name: "clients-map", prepare: (phone) => pressButton(phone, "Show on map") },
  { route: "/clients", name: "client", prepare: (phone) => pressButton(phone, /Ave, Brooklyn/) },
  {
    route: "/clients/new",
    name: "client-form",
    async prepare({ page }) {
      await page.getByLabel("Name", { exact: true }).fill("Casa Verde");
      await page.getByLabel("Address").fill("myrtle");
      await page.getByLabel("Phone").fill("347 555 0120");
      await page.getByText("Possible duplicate").waitFor();
    },
  },
  {
    route: "/clients/new",
    name: "client-pin",
    async prepare(phone) {
      await pressButton(phone, "Set pin");
      await phone.waitUntilIdle();
      await phone.page.getByLabel("Coordinates or a maps link").fill("40.6872, -73.9745");
    },
  },
];

export const MANAGER_CLIENT_SCREENS: Screen[] = [
  { route: "/approvals?section=clients", name: "approvals-clients" },
  {
    route: "/approvals?section=clients",
    name: "approvals-selection",
    async prepare(phone) {
      await pressButton(phone, "Select several");
      await phone.page.getByRole("checkbox").first().click();
    },
  },
  { route: "/all-clients" },
  createScreen("/all-clients", "client-edit", /Ave, Brooklyn/, /Edit client/),
  createScreen("/field-reports", "client-picker", /Any client/),
];

export const CATALOG_SCREENS: Screen[] = [
  { route: "/products", name: "catalog" },
  { route: "/products/new" },
  {
    route: "/products",
    name: "catalog-product",
    prepare: (phone) => pressButton(phone, /SNK|HSH/),
  },
];
