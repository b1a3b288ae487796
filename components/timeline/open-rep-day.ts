import { router } from "expo-router";

export function openRepDay(memberId: string, date: string): void {
  router.push({ pathname: "/rep-day", params: { memberId, date } });
}
