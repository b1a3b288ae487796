import { useState, type ReactElement, type ReactNode } from "react";

import { DataList, type ScrollTarget } from "@/components/ui";
import type { EmptyStateProps } from "@/components/ui/EmptyState";
import { EMPTY_CATALOG_STATE } from "@/constants/orders";
import { useDistributorStock } from "@/hooks/distributors/use-distributor-stock";
import type { OrderFormStore } from "@/hooks/orders/order-form-store";
import { type ProductView, useOrderProducts } from "@/hooks/orders/use-order-products";
import { useRecords } from "@/hooks/records/use-records";
import { describeError } from "@/services/api/error-messages";
import { getSupplyRoute } from "@/utils/order-channel";
import type { FormLine } from "@/utils/order-form";

import { DiscountSheet } from "./DiscountSheet";
import { OrderLineRow } from "./OrderLineRow";
import { SupplierBanner } from "./SupplierStock";

const EMPTY_STATES: Record<ProductView, EmptyStateProps> = {
  order: {
    icon: "cart-outline",
    title: "Nothing in this order yet",
    message: "Search for a product, or browse the catalog.",
  },
  bought: {
    icon: "history",
    title: "Nothing bought before",
    message: "The products of this client's orders will show up here.",
  },
  all: EMPTY_CATALOG_STATE,
};

interface OrderProductListProps {
  clientId: string;
  store: OrderFormStore;
  view: ProductView;
  query: string;
  boughtProductIds: readonly string[];
  scrollTarget: ScrollTarget | undefined;
  header: ReactNode;
  footer: ReactNode;
  onShowAll: () => void;
}

export function OrderProductList({
  clientId,
  scrollTarget,
  header,
  footer,
  onShowAll,
  ...options
}: OrderProductListProps): ReactElement {
  const { store, view, query } = options;
  const { products, isLoading, error, refresh } = useOrderProducts(options);
  const route = getSupplyRoute(useRecords("clients").recordsById.get(clientId));
  const { name: distributorName, levels } = useDistributorStock(route.distributorId);
  const [discountLine, setDiscountLine] = useState<FormLine | null>(null);
  const action = view === "all" ? undefined : { label: "Browse the catalog", onPress: onShowAll };
  return (
    <>
      <DataList
        hasInputs
        items={products}
        getKey={({ productId }) => productId}
        renderItem={(product) => (
          <OrderLineRow
            store={store}
            product={product}
            stockLevel={levels.get(product.productId)}
            isTakenFromStock={route.channel === "secondary"}
            onEditDiscount={setDiscountLine}
          />
        )}
        scrollResetKey={`${view}/${query}`}
        scrollTarget={scrollTarget}
        header={
          header ||
          (distributorName && levels.size > 0 && query === "" ? (
            <SupplierBanner name={distributorName} levels={levels} />
          ) : null)
        }
        footer={footer}
        empty={{ ...EMPTY_STATES[view], action }}
        noMatch={
          query ? { message: `No product matches “${query}”.`, onClear: onShowAll } : undefined
        }
        isLoading={isLoading}
        errorTitle="Couldn't load the catalog"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
      />
      {discountLine && (
        <DiscountSheet
          line={discountLine}
          onClose={() => setDiscountLine(null)}
          onApply={(discountPct) => {
            store.getState().setDiscount(discountLine.productId, discountPct);
            setDiscountLine(null);
          }}
        />
      )}
    </>
  );
}
