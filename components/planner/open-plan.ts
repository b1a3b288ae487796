import { router } from "expo-router";

/** Shows the Planner tab, from another tab or from a screen above the tabs. */
export function openPlan(memberId: string, date: string): void {
  const href = { pathname: "/planner", params: { memberId, date } } as const;
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
