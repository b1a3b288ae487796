import { router } from "expo-router";
import type { ReactElement } from "react";

import { OverLimitChip } from "@/components/balances/OverLimitChip";
import { AppText, DataList, ListRow, TotalCard } from "@/components/ui";
import {
  type Debtor,
  type DebtorTotals,
  useDebtors,
  useDebtorTotals,
} from "@/hooks/collections/use-debtors";
import { useListState } from "@/hooks/records/use-list-state";
import { useFormatters } from "@/hooks/use-company-time";
import { calculateLimitExcess, describeLastPayment } from "@/utils/balance";

function DebtorRow({ debtor }: { debtor: Debtor }): ReactElement {
  const { clientId, name, archived, balanceDue, creditLimit, lastPaymentDate } = debtor;
  const formatters = useFormatters();
  const lastPayment = describeLastPayment(lastPaymentDate, formatters);
  return (
    <ListRow
      title={name}
      subtitle={archived ? `Archived · ${lastPayment}` : lastPayment}
      trailing={
        <AppText variant="rowTitle" isNumeric>
          {formatters.formatMoney(balanceDue)}
        </AppText>
      }
      onPress={() => router.push(`/clients/${clientId}/statement`)}
    >
      <OverLimitChip excess={calculateLimitExcess({ amountDue: balanceDue, creditLimit })} />
    </ListRow>
  );
}

function DebtorTotalsCard({ totals }: { totals: DebtorTotals }): ReactElement {
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <TotalCard
      label="Owed to the company"
      value={formatMoney(totals.total)}
      figures={[
        { label: "Clients who owe", value: formatNumber(totals.clientCount) },
        { label: "Over credit limit", value: formatNumber(totals.overLimitCount) },
      ]}
    />
  );
}

export function DebtorList(): ReactElement {
  const listState = useListState(useDebtors());
  const { data: totals, refetch: refetchTotals } = useDebtorTotals();
  return (
    <DataList
      {...listState}
      errorTitle="Couldn't load the balances"
      onRefresh={() => Promise.all([listState.onRefresh(), refetchTotals()])}
      getKey={({ clientId }) => clientId}
      renderItem={(debtor) => <DebtorRow debtor={debtor} />}
      getSectionTitle={() => "Who owes most"}
      header={totals?.clientCount ? <DebtorTotalsCard totals={totals} /> : null}
      empty={{
        icon: "wallet-outline",
        tone: "success",
        title: "No client owes anything",
        message: "Clients with a balance due show up here, highest first.",
      }}
    />
  );
}
