import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import type { Screen } from "./screens";

async function scrollToText({ page }: Phone, text: string | RegExp): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.evaluate((it) => it.scrollIntoView({ block: "center" }));
}

async function openRepDay(phone: Phone): Promise<void> {
  await pressButton(phone, /Jamal/);
  await pressButton(phone, /visits? · \d+ orders?/);
}

export const REP_TARGET_SCREEN: Screen = {
  route: "/today",
  name: "today-targets",
  prepare: (phone) => scrollToText(phone, "Completed visits"),
};

export const MANAGER_TARGET_SCREENS: Screen[] = [
  { route: "/attention" },
  { route: "/leaderboard" },
  {
    route: "/leaderboard",
    name: "leaderboard-next-month",
    prepare: (phone) => pressButton(phone, "Next month"),
  },
  {
    route: "/leaderboard",
    name: "target-form",
    prepare: (phone) => pressButton(phone, "Set team targets"),
  },
  { route: "/leaderboard", name: "scorecard", prepare: (phone) => pressButton(phone, /Jamal/) },
  { route: "/leaderboard", name: "rep-day", prepare: openRepDay },
  {
    route: "/leaderboard",
    name: "rep-day-gap",
    async prepare(phone) {
      await openRepDay(phone);
      await scrollToText(phone, /^No tracking for/);
    },
  },
];
