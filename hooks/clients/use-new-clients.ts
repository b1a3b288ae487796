import { useMemo } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import type { Client } from "@/types/entities";

/** The clients that the member's team added and that wait for review, oldest first. */
export function useNewClients(): ReadState & { clients: readonly Client[] } {
  const { records, isLoading, error, refresh } = useRecords("clients");
  const teamById = useRecords("members").recordsById;
  const clients = useMemo(
    () =>
      records
        .filter(({ status, archived }) => status === "pending" && !archived)
        .filter(({ createdBy }) => createdBy !== null && teamById.has(createdBy))
        .sort((first, second) => Date.parse(first.enteredAt) - Date.parse(second.enteredAt)),
    [records, teamById],
  );
  return { clients, isLoading, error, refresh };
}
