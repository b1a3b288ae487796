import { useRecords } from "@/hooks/records/use-records";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import type { RecordChange } from "@/services/outbox/outbox-item";
import type { Schemas, Visit } from "@/types/entities";
import type { PlanDay, PlanEntry } from "@/utils/planning";
import { buildPlannedVisit, getNextSequence } from "@/utils/visits";

/** Each write is one outbox item, however many visits it changes. */
interface PlanWrites {
  addVisits(day: PlanDay, entries: readonly PlanEntry[]): Promise<Visit[]>;
  moveVisits(visits: readonly Visit[], target: PlanDay): Promise<void>;
  setStatus(day: PlanDay, visits: readonly Visit[], status: "planned" | "cancelled"): Promise<void>;
}

export function usePlanWrites(): PlanWrites {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const { formatDate } = useFormatters();
  const members = useRecords("members").recordsById;

  function runDayAction(
    { memberId, date }: PlanDay,
    title: string,
    request: { path: string; payload: unknown; changes: RecordChange[] },
  ): Promise<void> {
    const detail = [members.get(memberId)?.name, formatDate(date, "full")].join(", ");
    const recordId = `${memberId}/${date}`;
    return outbox.runAction({ entity: "visits", label: { title, detail }, recordId, ...request });
  }

  async function addVisits(day: PlanDay, entries: readonly PlanEntry[]): Promise<Visit[]> {
    const target = { memberId: day.memberId, plannedDate: day.date };
    const firstSequence = getNextSequence(day.visits);
    const enteredAt = outbox.getEntryTime();
    const visits = entries.map((entry, index) =>
      buildPlannedVisit({
        ...entry,
        ...target,
        id: createUuid(),
        sequence: firstSequence + index,
        enteredAt,
      }),
    );
    await runDayAction(day, "Planned visits", {
      path: "/visits/plan",
      payload: {
        ...target,
        visits: visits.map(({ id, clientId, plannedTime }) => ({ id, clientId, plannedTime })),
      } satisfies Schemas["VisitPlan"],
      changes: visits.map((fields) => ({ entity: "visits", id: fields.id, op: "create", fields })),
    });
    return visits;
  }

  function moveVisits(visits: readonly Visit[], day: PlanDay): Promise<void> {
    const target = { memberId: day.memberId, plannedDate: day.date };
    const firstSequence = getNextSequence(day.visits);
    return runDayAction(day, "Moved visits", {
      path: "/visits/move",
      payload: { ...target, visitIds: visits.map(({ id }) => id) } satisfies Schemas["VisitMove"],
      changes: visits.map(({ id }, index) => ({
        entity: "visits",
        id,
        op: "update",
        fields: { ...target, status: "planned", sequence: firstSequence + index },
      })),
    });
  }

  const setStatus: PlanWrites["setStatus"] = (day, visits, status) => {
    const isCancellation = status === "cancelled";
    return runDayAction(day, isCancellation ? "Cancelled visits" : "Restored visits", {
      path: isCancellation ? "/visits/cancel" : "/visits/restore",
      payload: { visitIds: visits.map(({ id }) => id) } satisfies Schemas["VisitSelection"],
      changes: visits.map(({ id }) => ({ entity: "visits", id, op: "update", fields: { status } })),
    });
  };

  return { addVisits, moveVisits, setStatus };
}
