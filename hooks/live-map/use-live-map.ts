import { useEffect, useState } from "react";

import { useTrail, type Trail } from "@/hooks/attendance/use-trail";
import type { ReadState } from "@/hooks/records/use-records";
import { useTeam } from "@/hooks/team/use-team";
import { useNow, useToday } from "@/hooks/use-company-time";
import { formatAge } from "@/utils/formatters";
import {
  filterByDuty,
  filterByName,
  listLiveReps,
  type DutyFilter,
  type LiveRep,
} from "@/utils/live-team";

import { useLivePositions } from "./use-live-positions";

export interface LiveMapState extends ReadState {
  reps: readonly LiveRep[];
  /** The reps that match the search, or the duty filter when there is no search. */
  listedReps: readonly LiveRep[];
  query: string;
  isSearching: boolean;
  filter: DutyFilter;
  selectedRep: LiveRep | null;
  /** Today's route of `selectedRep`. */
  trail: Trail | undefined;
  /** The age of the positions in words, while the server cannot be reached. */
  offlineAge: string | null;
  changeQuery(query: string): void;
  changeFilter(filter: DutyFilter): void;
  selectRep(memberId: string | null): void;
}

export function useLiveMap(): LiveMapState {
  const now = useNow();
  const team = useTeam();
  const live = useLivePositions();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<DutyFilter>("onDuty");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { trail, refresh: refreshTrail } = useTrail(selectedId, useToday());

  const isLoading = team.isLoading || live.isLoading;
  const error = team.error ?? live.error;
  // Without positions, nobody can be said to be off duty.
  const reps = isLoading || error ? [] : listLiveReps(team.activeMembers, live.positions, now);
  const selectedRep = reps.find(({ member }) => member.id === selectedId) ?? null;
  const isSearching = query.trim() !== "";

  const selectedPositionAt = selectedRep?.presence?.at;
  useEffect(() => {
    if (selectedPositionAt) void refreshTrail();
  }, [selectedPositionAt, refreshTrail]);

  return {
    reps,
    listedReps: isSearching ? filterByName(reps, query) : filterByDuty(reps, filter),
    query,
    isSearching,
    filter,
    selectedRep,
    trail: selectedRep ? trail : undefined,
    offlineAge: live.staleSince === null ? null : formatAge(now - live.staleSince),
    isLoading,
    error,
    refresh: () => Promise.all([team.refresh(), live.refresh()]),
    changeQuery: (nextQuery) => {
      setQuery(nextQuery);
      setSelectedId(null);
    },
    changeFilter: (nextFilter) => {
      setFilter(nextFilter);
      setQuery("");
      setSelectedId(null);
    },
    selectRep: setSelectedId,
  };
}
