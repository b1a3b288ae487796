import { useLocalSearchParams } from "expo-router";

import { useDateParam } from "@/hooks/navigation/use-date-param";
import type { ReadState } from "@/hooks/records/use-records";
import { useTeam } from "@/hooks/team/use-team";
import type { Member } from "@/types/entities";

interface PlannerSelection extends ReadState {
  /** Undefined until the team has loaded. */
  member: Member | undefined;
  date: string;
}

/** Reads the route's `memberId` and `date`. The defaults are the first rep by name, and today. */
export function usePlannerSelection(): PlannerSelection {
  const params = useLocalSearchParams<{ memberId?: string }>();
  const { members, activeMembers, ...readState } = useTeam();
  const [date] = useDateParam("date");
  const member =
    members.find(({ id }) => id === params.memberId) ??
    activeMembers.find(({ role }) => role === "rep") ??
    activeMembers[0];
  return { ...readState, member, date };
}
