import { useEffect, useRef, useState } from "react";

import { useDraft } from "@/hooks/forms/use-draft";
import { createOrderFormStore, type OrderFormStore } from "@/hooks/orders/order-form-store";
import { addMissingLines, type OrderFormValues } from "@/utils/order-form";

interface OrderForm {
  store: OrderFormStore;
  /** True when the form opened with unsaved input in place of `initialValues`. */
  isDraftRestored: boolean;
  /** Discards the unsaved input and returns to `initialValues`. */
  discardDraft(): void;
  /** Call it after the order is saved. A later change, such as from a blur, is not stored. */
  closeForm(): void;
}

/** The state of the order form. Each change is stored, so that it survives an app kill. */
export function useOrderForm(
  draftKey: string,
  initialValues: OrderFormValues,
  addedLines: OrderFormValues["lines"] = [],
): OrderForm {
  const { storedValue, saveDraft, clearDraft } = useDraft<OrderFormValues>(draftKey);
  const [store] = useState(() =>
    createOrderFormStore(storedValue ? addMissingLines(storedValue, addedLines) : initialValues),
  );
  const [isDraftRestored, setIsDraftRestored] = useState(storedValue !== undefined);
  const isClosedRef = useRef(false);

  useEffect(
    () =>
      store.subscribe(({ lines, note }) => {
        if (isClosedRef.current) return;
        if (lines.length > 0 || note !== "") saveDraft({ lines, note });
        else clearDraft();
      }),
    [store, saveDraft, clearDraft],
  );

  function discardDraft(): void {
    store.setState(initialValues);
    clearDraft();
    setIsDraftRestored(false);
  }

  function closeForm(): void {
    isClosedRef.current = true;
    clearDraft();
  }

  return { store, isDraftRestored, discardDraft, closeForm };
}
