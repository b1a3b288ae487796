import { useMemo } from "react";

import { type ReadState, useRecords } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useToday } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import { findVisitInProgress, selectDayVisits } from "@/utils/visits";

interface MyVisits extends ReadState {
  visits: readonly Visit[];
  /** The visits of `date`, in route order. */
  dayVisits: readonly Visit[];
  /** It can be from an earlier date. */
  visitInProgress: Visit | undefined;
}

/** The member's own visits, from the phone's store. `date` defaults to today. */
export function useMyVisits(date?: string): MyVisits {
  const { records, isLoading, error, refresh } = useRecords("visits");
  const { memberId } = useWorkspace();
  const today = useToday();
  const lists = useMemo(() => {
    // Until they are sent, the visits that a manager planned for others are among the records too.
    const visits = records.filter((visit) => visit.memberId === memberId);
    const dayVisits = selectDayVisits(visits, date ?? today);
    return { visits, dayVisits, visitInProgress: findVisitInProgress(visits) };
  }, [records, memberId, date, today]);
  return { ...lists, isLoading, error, refresh };
}
