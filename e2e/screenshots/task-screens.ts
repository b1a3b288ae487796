import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

const DETAIL_SCREEN: Screen = {
  route: "/tasks",
  name: "task-detail",
  prepare: (phone) => pressButton(phone, /2 comments/),
};

export const REP_TASK_SCREENS: Screen[] = [
  {
    route: "/today",
    name: "today-tasks",
    prepare: ({ page }) =>
      page
        .getByRole("heading", { name: "Tasks" })
        .evaluate((heading) => heading.scrollIntoView({ block: "center" })),
  },
  { route: "/tasks" },
  DETAIL_SCREEN,
  {
    route: "/tasks",
    name: "task-comment",
    async prepare(phone) {
      await pressButton(phone, /Due tomorrow/);
      await phone.page.getByRole("textbox", { name: "Comment" }).fill("Signed, see the photo.");
      await pressButton(phone, "Add photo");
      await pressButton(phone, "Take photo");
      await phone.page.getByRole("button", { name: "View New photo" }).waitFor();
    },
  },
  { route: "/notifications" },
];

export const MANAGER_TASK_SCREENS: Screen[] = [
  { route: "/tasks" },
  { route: "/tasks/new" },
  DETAIL_SCREEN,
  createScreen("/tasks", "task-menu", /Due /, /Task options/),
  { route: "/notifications" },
];
