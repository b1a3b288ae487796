import type { ReactElement } from "react";
import { useStore } from "zustand";

import { FilterChips } from "@/components/ui";
import type { OrderFormStore } from "@/hooks/orders/order-form-store";
import type { ProductView } from "@/hooks/orders/use-order-products";

interface ProductViewChipsProps {
  store: OrderFormStore;
  view: ProductView;
  onChange: (view: ProductView) => void;
}

export function ProductViewChips({ store, view, onChange }: ProductViewChipsProps): ReactElement {
  const lineCount = useStore(store, ({ lines }) => lines.length);
  return (
    <FilterChips
      options={[
        { value: "order", label: lineCount > 0 ? `In this order · ${lineCount}` : "In this order" },
        { value: "bought", label: "Bought before" },
        { value: "all", label: "All" },
      ]}
      value={view}
      onChange={onChange}
    />
  );
}
