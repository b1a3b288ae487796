import { useState } from "react";

import { useDraft } from "@/hooks/forms/use-draft";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import type { CountTexts } from "@/utils/stock-count-form";

interface StockCountForm {
  texts: CountTexts;
  /** True when the form opened with unsaved input. */
  isRestored: boolean;
  setText(productId: string, text: string): void;
  resetForm(): void;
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

  return { texts, isRestored, setText, resetForm, clearDraft };
}
