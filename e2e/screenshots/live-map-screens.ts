import { pressButton } from "./actions";
import type { Screen } from "./screens";

export const LIVE_MAP_SCREENS: Screen[] = [
  { route: "/live-map" },
  { route: "/live-map", name: "rep-card", prepare: (phone) => pressButton(phone, /ago|just now/) },
  {
    route: "/live-map",
    name: "live-map-off-duty",
    prepare: (phone) => phone.page.getByRole("radio", { name: /^Off duty/ }).click(),
  },
  {
    route: "/live-map",
    name: "live-map-no-match",
    prepare: (phone) => phone.page.getByLabel("Find a rep").fill("Zed"),
  },
];
