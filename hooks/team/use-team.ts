import { useMemo } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import type { Member } from "@/types/entities";
import { compareText } from "@/utils/compare";

interface Team extends ReadState {
  /** In order of name, with deactivated members, whose records stay. */
  members: readonly Member[];
  activeMembers: readonly Member[];
}

/** The members whose records the current member may read, from the phone's store. */
export function useTeam(): Team {
  const { records, isLoading, error, refresh } = useRecords("members");
  const lists = useMemo(() => {
    const members = [...records].sort((first, second) => compareText(first.name, second.name));
    return { members, activeMembers: members.filter(({ active }) => active) };
  }, [records]);
  return { ...lists, isLoading, error, refresh };
}
