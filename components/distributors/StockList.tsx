import type { ReactElement } from "react";

import { DataList } from "@/components/ui";
import type { DistributorDetail } from "@/hooks/distributors/use-distributor-detail";
import { filterByQuery } from "@/utils/search-text";

import { StockRow } from "./StockRow";

interface StockListProps {
  detail: DistributorDetail;
  query: string;
  onClearQuery: () => void;
}

export function StockList({ detail, query, onClearQuery }: StockListProps): ReactElement {
  const { stock, isStockLoading, offlineAge, refresh } = detail;
  return (
    <DataList
      items={filterByQuery(stock, query, ({ product }) => `${product.name} ${product.sku}`)}
      getKey={({ productId }) => productId}
      getSectionTitle={({ state }) => (state === "sufficient" ? "In stock" : "Needs attention")}
      renderItem={(item) => <StockRow stock={item} />}
      scrollResetKey={query}
      empty={{
        icon: "clipboard-list-outline",
        title: "No stock known yet",
        message: "Count it during a visit, or mark an order from this distributor delivered.",
      }}
      noMatch={
        query ? { message: `No product matches “${query}”.`, onClear: onClearQuery } : undefined
      }
      isLoading={isStockLoading}
      offlineAge={offlineAge}
      onRefresh={refresh}
    />
  );
}
