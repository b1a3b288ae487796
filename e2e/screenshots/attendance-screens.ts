import { pressButton } from "./actions";
import type { Screen } from "./screens";

export const ATTENDANCE_BOARD_SCREENS: Screen[] = [
  { route: "/attendance" },
  {
    route: "/attendance",
    name: "attendance-detail",
    prepare: (phone) => pressButton(phone, /Checked in/),
  },
  {
    route: "/attendance",
    name: "attendance-correction",
    async prepare(phone) {
      await pressButton(phone, /Checked in/);
      await pressButton(phone, "Correct times");
    },
  },
  {
    route: "/attendance",
    name: "attendance-absent",
    prepare: (phone) => pressButton(phone, /Amara Obi/),
  },
  { route: "/attendance/new" },
];
