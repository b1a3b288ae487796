import { fillField } from "../support/forms";
import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

export const TEAM_SCREENS: Screen[] = [
  { route: "/team" },
  createScreen("/team", "invitation-menu", /Valid until/),
  createScreen("/team", "member-detail", /Reports to/),
  createScreen("/team", "member-role", /Reports to/, /^Role/),
  createScreen("/team", "member-territory", /Reports to/, /^Territory/),
  createScreen("/team", "member-manager", /Reports to/, /^Reports to/),
  createScreen("/team", "member-deactivate", /Reports to/, /^Deactivate/),
  { route: "/team/invite" },
  {
    route: "/team/invite",
    name: "discard-prompt",
    async prepare(phone) {
      await fillField(phone.page, "Email", "nadia@example.com");
      await pressButton(phone, "Back");
    },
  },
];

export const SETTINGS_SCREENS: Screen[] = [
  { route: "/settings" },
  createScreen("/settings", "replace-code", /Replace invite code/),
  { route: "/settings/company" },
  { route: "/settings/mileage" },
  { route: "/territories" },
  createScreen("/territories", "territory-form", /clients/),
  createScreen("/territories", "territory-clients", /clients/, /^Add clients/),
];
