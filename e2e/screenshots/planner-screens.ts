import { pressButton } from "./actions";
import type { Screen } from "./screens";

export const PLANNER_SCREENS: Screen[] = [
  { route: "/planner" },
  { route: "/planner", name: "planner-reps", prepare: (phone) => pressButton(phone, /^Amara Obi/) },
  {
    route: "/planner",
    name: "planner-visit",
    prepare: (phone) => pressButton(phone, /last visit|never visited/i),
  },
  {
    route: "/planner",
    name: "planner-add-clients",
    prepare: (phone) => pressButton(phone, "Add clients"),
  },
  {
    route: "/planner",
    name: "planner-day-menu",
    prepare: (phone) => pressButton(phone, "Day actions"),
  },
  {
    route: "/planner",
    name: "planner-copy-day",
    async prepare(phone) {
      await pressButton(phone, "Day actions");
      await pressButton(phone, "Copy day");
    },
  },
  { route: "/planner", name: "planner-map", prepare: (phone) => pressButton(phone, "Enlarge map") },
  { route: "/schedules" },
  { route: "/schedules/new" },
  {
    route: "/schedules",
    name: "schedule-form",
    prepare: (phone) => pressButton(phone, /north loop/),
  },
  {
    route: "/schedules",
    name: "schedule-menu",
    async prepare(phone) {
      await pressButton(phone, /north loop/);
      await pressButton(phone, "Schedule actions");
    },
  },
  {
    route: "/schedules",
    name: "schedule-deletion",
    async prepare(phone) {
      await pressButton(phone, /north loop/);
      await pressButton(phone, "Schedule actions");
      await pressButton(phone, "Delete schedule");
    },
  },
];
