import { useMemo } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import type { Client } from "@/types/entities";

/** The clients that the member's team added and that wait for review, oldest first. */
export function useNewClients(): ReadState & { clients: readonly Client[] } {
  const { records, isLoading, error, refresh } = useRecords("clients");
  const teamById = useRecords("members").recordsById;
  // An admin also reviews the clients of erased members, who are in nobody's team.
  const isAdmin = useCurrentMember().role === "admin";
  const clients = useMemo(
    () =>
      records
        .filter(({ status, archived }) => status === "pending" && !archived)
        .filter(({ createdBy }) => isAdmin || (createdBy !== null && teamById.has(createdBy)))
        .sort((first, second) => Date.parse(first.enteredAt) - Date.parse(second.enteredAt)),
    [records, teamById, isAdmin],
  );
  return { clients, isLoading, error, refresh };
}
