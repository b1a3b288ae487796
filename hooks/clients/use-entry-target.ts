import { useRecord } from "@/hooks/records/use-record";
import { type ReadState, useRecords } from "@/hooks/records/use-records";

/** The client and the visit that a new record belongs to. */
export interface EntryTarget {
  clientId: string;
  clientName: string;
  visitId: string | null;
}

/** Without `visitId`, the visit is the member's one in progress at this client, if any. */
export function useEntryTarget(
  clientId: string,
  visitId: string | undefined,
): ReadState & { target: EntryTarget | null } {
  const { record: client, ...clientState } = useRecord("clients", clientId);
  const visits = useRecords("visits");
  const visit = visits.records.find((it) =>
    visitId ? it.id === visitId : it.clientId === clientId && it.status === "in_progress",
  );
  // A visit keeps its client's name after the client has left the member's scope.
  const clientName = client?.name ?? visit?.clientName;
  if (visits.isLoading) return { ...visits, target: null };
  if (clientName === undefined) return { ...clientState, target: null };
  return {
    ...clientState,
    target: { clientId, clientName, visitId: visitId ?? visit?.id ?? null },
  };
}
