import type { ReactElement } from "react";

import { openPaymentForm } from "@/components/payments/open-payment-form";
import { Button, DataList, RowGroup, StackScreen, ValueRow } from "@/components/ui";
import { useBalance } from "@/hooks/balances/use-balance";
import { useStatement } from "@/hooks/balances/use-statement";
import { useListState } from "@/hooks/records/use-list-state";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";

import { BalanceCard } from "./BalanceCard";
import { StatementRow } from "./StatementRow";

export function Statement({ client }: { client: Client }): ReactElement {
  const { id: clientId, openingBalance } = client;
  const { formatDate, formatMoney } = useFormatters();
  const balance = useBalance(clientId);
  const statement = useStatement(clientId);
  const listState = useListState(statement);
  const isOldestEntryShown = statement.records.length > 0 && !statement.hasMore && !statement.error;
  return (
    <StackScreen
      title="Statement"
      subtitle={client.name}
      isScrollable={false}
      footer={
        <Button
          label="Record payment"
          icon="cash-plus"
          onPress={() => openPaymentForm({ clientId })}
        />
      }
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load the statement"
        getKey={({ id }) => id}
        renderItem={(entry) => <StatementRow entry={entry} />}
        getSectionTitle={({ date }) => formatDate(date, "month")}
        header={balance && <BalanceCard balance={balance} openingBalance={openingBalance} />}
        footer={
          isOldestEntryShown && (
            <RowGroup>
              <ValueRow label="Opening balance" value={formatMoney(openingBalance)} />
            </RowGroup>
          )
        }
        empty={{
          icon: "wallet-outline",
          title: "No orders or payments yet",
          message: "Confirmed orders add to the balance, and payments reduce it.",
        }}
      />
    </StackScreen>
  );
}
