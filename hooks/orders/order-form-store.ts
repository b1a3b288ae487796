import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type FormLine,
  NO_DISCOUNT,
  type OfferedProduct,
  type OrderFormValues,
} from "@/utils/order-form";

interface OrderFormState extends OrderFormValues {
  /** The line whose quantity field should take the focus. */
  focusProductId: string | null;
  /** Adds the line if `product` is not in the order yet. */
  setQtyText(product: OfferedProduct, qtyText: string): void;
  setDiscount(productId: string, discountPct: string): void;
  removeLine(productId: string): void;
}

/** A change to one line keeps the identity of the others, so each row subscribes to its own. */
export type OrderFormStore = StoreApi<OrderFormState>;

export function findLine({ lines }: OrderFormValues, productId: string): FormLine | undefined {
  return lines.find((line) => line.productId === productId);
}

export function createOrderFormStore(values: OrderFormValues): OrderFormStore {
  return createStore<OrderFormState>((set, get) => {
    function updateLine(productId: string, fields: Partial<FormLine>): void {
      const { lines } = get();
      set({ lines: lines.map((it) => (it.productId === productId ? { ...it, ...fields } : it)) });
    }

    return {
      ...values,
      focusProductId: null,
      setQtyText: (product, qtyText) => {
        if (findLine(get(), product.productId)) updateLine(product.productId, { qtyText });
        else set({ lines: [...get().lines, { ...product, qtyText, discountPct: NO_DISCOUNT }] });
      },
      setDiscount: (productId, discountPct) => updateLine(productId, { discountPct }),
      removeLine: (productId) =>
        set({ lines: get().lines.filter((line) => line.productId !== productId) }),
    };
  });
}
