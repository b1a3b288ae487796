import { useState, type ReactElement } from "react";

import { NearbyClientSheet } from "@/components/clients/NearbyClientSheet";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, FloatingButton, SearchField, StackScreen, TabScreen } from "@/components/ui";
import { useOrders } from "@/hooks/orders/use-orders";
import { useListState } from "@/hooks/records/use-list-state";
import { useDebouncedValue } from "@/hooks/search/use-debounced-value";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { getPeriodDates } from "@/utils/periods";
import { isPlaced, sumPlacedOrders } from "@/utils/orders";

import { DEFAULT_ORDER_CHOICES, OrderFilterChips } from "./OrderFilterChips";
import { OrderRow } from "./OrderRow";
import { UnfinishedOrders } from "./UnfinishedOrders";
import { openOrderForm } from "./open-order-form";

const SEARCH_DELAY_MS = 250;
/** The API's limit on `q`. */
const MAX_SEARCH_LENGTH = 100;

/** The Orders screen: a tab of a rep's own orders, or a manager's stack screen of the team's. */
export function OrderDirectory({ isTeam = false }: { isTeam?: boolean }): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [choices, setChoices] = useState(DEFAULT_ORDER_CHOICES);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const searchText = useDebouncedValue(query.trim().slice(0, MAX_SEARCH_LENGTH), SEARCH_DELAY_MS);
  const filters = {
    ...getPeriodDates(choices.period, today),
    status: choices.status === "all" ? undefined : choices.status,
    memberId: choices.memberId ?? undefined,
    q: searchText || undefined,
  };
  const orders = useOrders(isTeam ? "server" : "phone", filters);
  const listState = useListState(orders);
  const isFiltered = Object.values(filters).some(Boolean);
  const isEmpty = !orders.isLoading && !isFiltered && orders.records.length === 0;
  const newOrderAction = { label: "New order", onPress: () => setIsPickerOpen(true) };

  function clearFilters(): void {
    setQuery("");
    setChoices(DEFAULT_ORDER_CHOICES);
  }

  function getSectionTitle({ date }: Order): string {
    if (date === today) return "Today";
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "full" : "withYear");
  }

  /** Totals the filtered list once all of it is loaded, and otherwise says whose orders it holds. */
  function describeList(): string {
    const placedOrders = orders.records.filter(isPlaced);
    if (!isFiltered || orders.hasMore || placedOrders.length === 0) {
      return isTeam ? "From your team" : "Your recent orders";
    }
    const total = formatMoney(sumPlacedOrders(placedOrders));
    return `${formatCount(placedOrders.length, "order")} placed · ${total}`;
  }

  const screenProps = {
    title: "Orders",
    isScrollable: false,
    toolbar: !isEmpty && (
      <>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search client or number" />
        <OrderFilterChips choices={choices} hasMemberFilter={isTeam} onChange={setChoices} />
      </>
    ),
    floatingAction: !isEmpty && <FloatingButton {...newOrderAction} />,
    children: (
      <>
        <DataList
          {...listState}
          errorTitle={isTeam ? "Couldn't load the orders" : "Couldn't load your orders"}
          getKey={({ id }) => id}
          renderItem={(order) => <OrderRow order={order} context="list" />}
          getSectionTitle={getSectionTitle}
          scrollResetKey={JSON.stringify(filters)}
          header={
            <>
              <SyncBanner isDataAgeShown={listState.offlineAge !== null} />
              <UnfinishedOrders />
            </>
          }
          empty={{
            icon: "cart-outline",
            title: "No orders yet",
            message: "Orders taken at a visit, or from here, show up in this list.",
            action: newOrderAction,
          }}
          noMatch={
            isFiltered
              ? { message: "No order fits this search and these filters.", onClear: clearFilters }
              : undefined
          }
        />
        <NearbyClientSheet
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          title="Who is the order for?"

          onSelect={({ id }) => openOrderForm({ clientId: id })}
        />
      </>
    ),
  };
  return isTeam ? (
    <StackScreen {...screenProps} subtitle={describeList()} />
  ) : (
    <TabScreen {...screenProps} eyebrow={describeList()} />
  );
}
