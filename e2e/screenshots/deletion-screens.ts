import { fillField } from "../support/forms";
import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

export const REP_DELETION_SCREENS: Screen[] = [
  { route: "/data-deletion" },
  {
    route: "/data-deletion",
    name: "data-deletion-unsent",
    prepare: async (phone) => {
      await fillField(phone.page, "Reason", "I'm leaving at the end of the month.");
      await phone.setAirplaneMode(true);
      await pressButton(phone, "Request deletion");
    },
  },
];

export const ADMIN_DELETION_SCREENS: Screen[] = [
  { route: "/deletion-requests" },
  createScreen("/deletion-requests", "deletion-refusal", /^Refuse the request/),
  {
    route: "/deletion-requests",
    name: "deletion-confirm",
    prepare: (phone) => pressButton(phone, /^Complete the request/),
  },
  {
    route: "/deletion-requests",
    name: "deletion-refused",
    prepare: ({ page }) => page.getByRole("tab", { name: "Refused" }).click(),
  },
];
