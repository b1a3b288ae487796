import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import type { ReadState } from "@/hooks/records/use-records";
import { useTeam } from "@/hooks/team/use-team";
import { useToday } from "@/hooks/use-company-time";
import type { Member } from "@/types/entities";

interface PlannerSelection extends ReadState {
  /** Undefined until the team has loaded. */
  member: Member | undefined;
  date: string;
}

/** Reads the route's `memberId` and `date`. The defaults are the first rep by name, and today. */
export function usePlannerSelection(): PlannerSelection {
  const params = useLocalSearchParams<{ memberId?: string; date?: string }>();
  const { members, activeMembers, ...readState } = useTeam();
  const today = useToday();
  const member =
    members.find(({ id }) => id === params.memberId) ??
    activeMembers.find(({ role }) => role === "rep") ??
    activeMembers[0];
  return { ...readState, member, date: z.iso.date().catch(today).parse(params.date) };
}
