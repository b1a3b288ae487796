import type { ReactElement } from "react";

import { PaymentRow } from "@/components/payments/PaymentRow";
import { DataList, StackScreen } from "@/components/ui";
import { usePayments } from "@/hooks/payments/use-payments";
import { useListState } from "@/hooks/records/use-list-state";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import { sumCollections } from "@/utils/payments";

import { CollectionTotalsCard } from "./CollectionTotalsCard";

export type CollectionDayParams = { memberId: string; date: string };

/** One member's payments on one date. */
export function CollectionDay({ memberId, date }: CollectionDayParams): ReactElement {
  const { formatDate } = useFormatters();
  const memberName = useOwnerName({ memberId });
  const payments = usePayments("server", { memberId, from: date, to: date });
  const listState = useListState(payments);
  const { records, hasMore } = payments;
  const canSum = records.length > 0 && !hasMore;
  return (
    <StackScreen
      title={memberName || "Collections"}
      subtitle={formatDate(date, "full")}
      isScrollable={false}
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load this day's payments"
        getKey={({ id }) => id}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        header={
          canSum && <CollectionTotalsCard label="Collected" totals={sumCollections(records)} />
        }
        empty={{
          icon: "cash-multiple",
          title: "No payments on this day",
          message: "Payments show up here once their phone has synced.",
        }}
      />
    </StackScreen>
  );
}
