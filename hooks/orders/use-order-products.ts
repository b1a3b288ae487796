import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { findLine, type OrderFormStore } from "@/hooks/orders/order-form-store";
import { useProductSearch } from "@/hooks/products/use-product-search";
import { type ReadState, useRecords } from "@/hooks/records/use-records";
import { type OfferedProduct, toOfferedProduct } from "@/utils/order-form";

export type ProductView = "order" | "bought" | "all";

interface OrderProductsOptions {
  store: OrderFormStore;
  view: ProductView;
  /** Applies to the view "all". */
  query: string;
  boughtProductIds: readonly string[];
}

/** The rows of the order form. They do not change while a quantity is typed. */
export function useOrderProducts(
  options: OrderProductsOptions,
): ReadState & { products: readonly OfferedProduct[] } {
  const { store, view, query, boughtProductIds } = options;
  const { products: matches, isLoading, error, refresh } = useProductSearch(query);
  const { recordsById } = useRecords("products");
  const orderedIds = useStore(
    store,
    useShallow(({ lines }) => (view === "order" ? lines.map((line) => line.productId) : [])),
  );
  const products = useMemo(() => {
    if (view === "order") return orderedIds.flatMap((id) => findLine(store.getState(), id) ?? []);
    if (view === "all") return matches.map(toOfferedProduct);
    const boughtProducts = boughtProductIds.flatMap((id) => recordsById.get(id) ?? []);
    return boughtProducts.filter(({ active }) => active).map(toOfferedProduct);
  }, [view, orderedIds, store, matches, boughtProductIds, recordsById]);
  return { products, isLoading: isLoading && view === "all", error, refresh };
}
