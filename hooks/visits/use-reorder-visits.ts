import { useOutbox } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas, Visit } from "@/types/entities";

/**
 * Stores the order of `visits`, which belong to one member and date, as one write. They exchange
 * their sequences, so the day's other visits keep their positions.
 */
type ReorderVisits = (visits: readonly Visit[]) => Promise<void>;

export function useReorderVisits(): ReorderVisits {
  const outbox = useOutbox();
  const { formatDate } = useFormatters();
  return async (visits) => {
    if (!visits[0]) return;
    const { memberId, plannedDate } = visits[0];
    const sequences = visits.map((visit) => visit.sequence).sort((a, b) => a - b);
    const visitIds = visits.map((visit) => visit.id);
    await outbox.runAction({
      entity: "visits",
      label: { title: "Order of visits", detail: formatDate(plannedDate, "full") },
      recordId: `${memberId}/${plannedDate}`,
      path: "/visits/reorder",
      payload: { memberId, plannedDate, visitIds } satisfies Schemas["VisitReorder"],
      changes: visitIds.map((id, index) => ({
        entity: "visits",
        id,
        op: "update",
        fields: { sequence: sequences[index] },
      })),
    });
  };
}
