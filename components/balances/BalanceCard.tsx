import type { ReactElement } from "react";

import { AppText, ProgressBar, TotalCard } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { type Balance, calculateLimitExcess, describeBalance } from "@/utils/balance";

interface BalanceCardProps {
  balance: Balance;
  openingBalance: string;
}

export function BalanceCard({ balance, openingBalance }: BalanceCardProps): ReactElement {
  const formatters = useFormatters();
  const { formatMoney } = formatters;
  const { amountDue, creditLimit } = balance;
  const excess = calculateLimitExcess(balance);
  return (
    <TotalCard
      {...describeBalance(amountDue, formatters)}
      figures={[
        { label: "Opening", value: formatMoney(openingBalance) },
        { label: "Orders", value: formatMoney(balance.orderTotal) },
        { label: "Paid", value: formatMoney(balance.paymentTotal) },
      ]}
    >
      {creditLimit !== null && (
        <>
          <ProgressBar
            isOnHero
            label="Credit limit used"
            progress={excess ? 1 : Number(amountDue) / Number(creditLimit) || 0}
          />
          <AppText variant="caption" color={excess ? "onHeroAccent" : "onHeroSecondary"}>
            {excess
              ? `${formatMoney(excess)} over the ${formatMoney(creditLimit)} credit limit`
              : `Credit limit ${formatMoney(creditLimit)}`}
          </AppText>
        </>
      )}
    </TotalCard>
  );
}
