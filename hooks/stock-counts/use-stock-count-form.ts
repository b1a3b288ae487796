import { useState } from "react";

import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useDraft } from "@/hooks/forms/use-draft";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { StockCount, Visit } from "@/types/entities";
import type { CountTexts } from "@/utils/stock-count-form";

interface StockCountForm {
  texts: CountTexts;
  /** True when the form opened with unsaved input. */
  isRestored: boolean;
  setText(productId: string, text: string): void;
  resetForm(): void;
  /** Confirms itself or shows its failure, and resolves to whether the count was saved. */
  saveCount(lines: StockCount["lines"]): Promise<boolean>;
}

/** Each change is stored, so that it survives an app kill. Another day's visit starts blank. */
export function useStockCountForm(visit: Visit): StockCountForm {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const { getDate } = useCompanyTime();
  const reportSave = useSaveFeedback();
  // A substitute visit has another id, but the same client and start.
  const draftKey = `stock-count/${visit.clientId}/${getDate(visit.startAt ?? visit.enteredAt)}`;
  const { storedValue, saveDraft, clearDraft } = useDraft<CountTexts>(draftKey);
  const [texts, setTexts] = useState(storedValue ?? {});
  const [isRestored, setIsRestored] = useState(storedValue !== undefined);

  function setText(productId: string, text: string): void {
    const nextTexts = { ...texts, [productId]: text };
    setTexts(nextTexts);
    if (Object.values(nextTexts).some(Boolean)) saveDraft(nextTexts);
    else clearDraft();
  }

  function resetForm(): void {
    setTexts({});
    setIsRestored(false);
    clearDraft();
  }

  async function saveCount(lines: StockCount["lines"]): Promise<boolean> {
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
    const isSaved = await reportSave(write, "Stock count saved");
    if (isSaved) clearDraft();
    return isSaved;
  }

  return { texts, isRestored, setText, resetForm, saveCount };
}
