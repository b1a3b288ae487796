import { router } from "expo-router";

import type { PlanDay } from "@/utils/planning";

/** Opens the schedule form with the member, weekday and planned clients of `day`. */
export function openNewSchedule({ memberId, date, visits }: PlanDay): void {
  const plannedVisits = visits.filter((it) => it.status !== "cancelled" && !it.isUnplanned);
  const clientIds = [...new Set(plannedVisits.map(({ clientId }) => clientId))].join(",");
  router.push({ pathname: "/schedules/new", params: { memberId, date, clientIds } });
}
