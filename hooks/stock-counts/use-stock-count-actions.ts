import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { StockCount, Visit } from "@/types/entities";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface StockCountActions {
  createStockCount(visit: Visit, lines: StockCount["lines"]): Promise<boolean>;
}

export function useStockCountActions(): StockCountActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const { getDate } = useCompanyTime();
  const reportSave = useSaveFeedback();

  function createStockCount(visit: Visit, lines: StockCount["lines"]): Promise<boolean> {
    const enteredAt = outbox.getEntryTime();
    const ids = { id: createUuid(), clientId: visit.clientId, visitId: visit.id };
    const times = { enteredAt, receivedAt: enteredAt, date: getDate(enteredAt) };
    const write = outbox.create({
      entity: "stock-counts",
      label: { title: "Stock count", detail: visit.clientName },
      enteredAt,
      payload: { ...ids, lines: lines.map(({ productId, qty }) => ({ productId, qty })) },
      record: { ...ids, ...times, memberId: member.id, lines },
    });
    return reportSave(write, "Stock count saved");
  }

  return { createStockCount };
}
