import { useState, type ReactElement } from "react";

import { NearbyClientSheet } from "@/components/clients/NearbyClientSheet";
import { CollectionTotalsCard } from "@/components/collections/CollectionTotalsCard";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, FloatingButton, StackScreen } from "@/components/ui";
import { usePayments } from "@/hooks/payments/use-payments";
import { useListState } from "@/hooks/records/use-list-state";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { sumCollections } from "@/utils/payments";

import { openPaymentForm } from "./open-payment-form";
import { PaymentRow } from "./PaymentRow";

export function MyPayments(): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const listState = useListState(usePayments("phone", {}));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recordAction = { label: "Record payment", onPress: () => setIsPickerOpen(true) };
  const hasPayments = listState.items.length > 0;
  const latestDate = listState.items[0]?.date ?? today;
  const latestTotals = sumCollections(listState.items.filter(({ date }) => date === latestDate));
  const latestDateText = latestDate === today ? "today" : `on ${formatDate(latestDate)}`;
  return (
    <StackScreen
      title="My payments"
      isScrollable={false}
      floatingAction={hasPayments && <FloatingButton {...recordAction} />}
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load your payments"
        getKey={({ id }) => id}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        getSectionTitle={({ date }) => (date === today ? "Today" : formatDate(date, "full"))}
        header={
          hasPayments && (
            <>
              <SyncBanner />
              <CollectionTotalsCard label={`Collected ${latestDateText}`} totals={latestTotals} />
            </>
          )
        }
        empty={{
          icon: "cash-multiple",
          title: "No payments yet",
          message: "Cash, cheques and transfers that you collect show up here.",
          action: recordAction,
        }}
      />
      <NearbyClientSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Who is paying?"

        onSelect={(client) => openPaymentForm({ clientId: client.id })}
      />
    </StackScreen>
  );
}
