import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { IconButton, SearchField, SegmentedControl, StackScreen } from "@/components/ui";
import { useAwaitingOrders } from "@/hooks/distributors/use-awaiting-orders";
import { useDistributorDetail } from "@/hooks/distributors/use-distributor-detail";
import { useLastCountText } from "@/hooks/distributors/use-last-count-text";
import type { Client } from "@/types/entities";

import { AwaitingOrderList } from "./AwaitingOrderList";
import { DistributorOverview } from "./DistributorOverview";
import { OutletList } from "./OutletList";
import { PickListButton } from "./PickListButton";
import { StockList } from "./StockList";

const TABS = [
  { value: "overview", label: "Overview" },
  { value: "stock", label: "Stock" },
  { value: "deliveries", label: "Deliveries" },
  { value: "outlets", label: "Outlets" },
] as const;

type Tab = (typeof TABS)[number]["value"];

const SEARCH_PLACEHOLDERS: Partial<Record<Tab, string>> = {
  stock: "Search by product or SKU",
  outlets: "Search outlets",
};

export function DistributorScreen({ distributor }: { distributor: Client }): ReactElement {
  const [tab, setTab] = useState<Tab>("overview");
  const [query, setQuery] = useState("");
  const detail = useDistributorDetail(distributor.id);
  const awaitingOrders = useAwaitingOrders(distributor.id);
  const lastCountText = useLastCountText(detail.stock);
  const hasPickList = tab === "deliveries" && awaitingOrders.records.length > 0;
  const searchPlaceholder = SEARCH_PLACEHOLDERS[tab];
  const search = { query, onClearQuery: () => setQuery("") };

  function showTab(nextTab: Tab): void {
    setTab(nextTab);
    setQuery("");
  }

  return (
    <StackScreen
      title={distributor.name}
      subtitle={detail.isStockLoading ? undefined : lastCountText}
      isScrollable={tab === "overview"}
      onRefresh={detail.refresh}
      actions={
        <IconButton
          icon="card-account-details-outline"
          label="Client details"
          onPress={() => router.push(`/clients/${distributor.id}`)}
        />
      }
      toolbar={
        <>
          <SegmentedControl options={TABS} value={tab} onChange={showTab} />
          {searchPlaceholder && (
            <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
          )}
        </>
      }
      footer={hasPickList && <PickListButton distributor={distributor} orders={awaitingOrders} />}
    >
      {tab === "overview" && (
        <DistributorOverview detail={detail} onShowStock={() => showTab("stock")} />
      )}
      {tab === "stock" && <StockList detail={detail} {...search} />}
      {tab === "deliveries" && <AwaitingOrderList orders={awaitingOrders} />}
      {tab === "outlets" && <OutletList distributorId={distributor.id} {...search} />}
    </StackScreen>
  );
}
