import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useToast } from "@/hooks/feedback/use-toast";
import { useRecords } from "@/hooks/records/use-records";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { useReorderVisits } from "@/hooks/visits/use-reorder-visits";
import type { Client, Visit } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { type PlanDay, selectCopyEntries } from "@/utils/planning";
import { isRemaining } from "@/utils/visits";

import { usePlanWrites } from "./use-plan-writes";

/** A manager's changes to one day. Each action confirms itself or shows its failure. */
interface PlanActions {
  addClients(clients: readonly Client[]): void;
  copyDay(target: PlanDay): void;
  moveVisits(visits: readonly Visit[], target: PlanDay): void;
  cancelVisits(visits: readonly Visit[]): void;
  restoreVisits(visits: readonly Visit[]): void;
  reorderVisits(visits: readonly Visit[]): void;
  setPlanTime(visit: Visit, plannedTime: string | null): void;
}

function formatVisitCount(visits: readonly unknown[]): string {
  return formatCount(visits.length, "visit");
}

export function usePlanActions(day: PlanDay): PlanActions {
  const outbox = useOutbox();
  const writes = usePlanWrites();
  const writeOrder = useReorderVisits();
  const reportSave = useSaveFeedback();
  const showToast = useToast();
  const { formatDate } = useFormatters();
  const today = useToday();
  const clientsById = useRecords("clients").recordsById;
  const membersById = useRecords("members").recordsById;

  function describeTarget({ memberId, date }: PlanDay): string {
    const dateText = formatDate(date, "medium");
    return memberId === day.memberId ? dateText : `${membersById.get(memberId)?.name}, ${dateText}`;
  }

  function addClients(clients: readonly Client[]): void {
    const entries = clients.map((it) => ({
      clientId: it.id,
      clientName: it.name,
      plannedTime: null,
    }));
    void reportSave(writes.addVisits(day, entries), `${formatVisitCount(entries)} planned`);
  }

  function copyDay(target: PlanDay): void {
    const entries = selectCopyEntries(day.visits, target, clientsById);
    if (entries.length === 0) {
      return showToast("That day already has these clients", { tone: "info" });
    }
    const write = writes.addVisits(target, entries);
    const cancelCopies = async (): Promise<void> =>
      writes.setStatus(target, await write, "cancelled");
    void reportSave(
      write,
      `${formatVisitCount(entries)} copied to ${describeTarget(target)}`,
      () => void reportSave(cancelCopies(), "Copies cancelled"),
    );
  }

  /** A move appends, so the earlier order is written too. */
  async function moveBack(visits: readonly Visit[]): Promise<void> {
    await writes.moveVisits(visits, day);
    await writeOrder(day.visits.filter(isRemaining));
  }

  function moveVisits(visits: readonly Visit[], target: PlanDay): void {
    const undo = (): void => void reportSave(moveBack(visits), "Move undone");
    const message = `${formatVisitCount(visits)} moved to ${describeTarget(target)}`;
    void reportSave(
      writes.moveVisits(visits, target),
      message,
      day.date < today ? undefined : undo,
    );
  }

  function restoreVisits(visits: readonly Visit[]): void {
    const write = writes.setStatus(day, visits, "planned");
    void reportSave(write, `${formatVisitCount(visits)} restored`);
  }

  function cancelVisits(visits: readonly Visit[]): void {
    const write = writes.setStatus(day, visits, "cancelled");
    void reportSave(write, `${formatVisitCount(visits)} cancelled`, () => restoreVisits(visits));
  }

  function reorderVisits(visits: readonly Visit[]): void {
    void reportSave(writeOrder(visits), "Order saved");
  }

  function setPlanTime(visit: Visit, plannedTime: string | null): void {
    const label = { title: "Plan time", detail: visit.clientName };
    void reportSave(
      outbox.update({ entity: "visits", label, record: visit, payload: { plannedTime } }),
      plannedTime ? "Plan time saved" : "Plan time removed",
    );
  }

  return {
    addClients,
    copyDay,
    moveVisits,
    cancelVisits,
    restoreVisits,
    reorderVisits,
    setPlanTime,
  };
}
