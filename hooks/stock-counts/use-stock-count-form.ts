import { useState } from "react";

import { useDraft } from "@/hooks/forms/use-draft";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import type { CountTexts } from "@/utils/stock-count-form";

interface StockCountForm {
  texts: CountTexts;
  /** True when the form opened with unsaved input. */
  isDraftRestored: boolean;
  setText(productId: string, text: string): void;
  discardDraft(): void;
  /** Call it after the count is saved. */
  clearDraft(): void;
}

/** Each change is stored, so that it survives an app kill. Another day's visit starts blank. */
export function useStockCountForm(visit: Visit): StockCountForm {
  const { getDate } = useCompanyTime();
  // A substitute visit has another id, but the same client and start.
  const draftKey = `stock-count/${visit.clientId}/${getDate(visit.startAt ?? visit.enteredAt)}`;
  const { storedValue, saveDraft, clearDraft } = useDraft<CountTexts>(draftKey);
  const [texts, setTexts] = useState(storedValue ?? {});
  const [isDraftRestored, setIsDraftRestored] = useState(storedValue !== undefined);

  function setText(productId: string, text: string): void {
    const nextTexts = { ...texts, [productId]: text };
    setTexts(nextTexts);
    if (Object.values(nextTexts).some(Boolean)) saveDraft(nextTexts);
    else clearDraft();
  }

  function discardDraft(): void {
    setTexts({});
    setIsDraftRestored(false);
    clearDraft();
  }

  return { texts, isDraftRestored, setText, discardDraft, clearDraft };
}
