import Big from "big.js";
import type { ReactElement } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { BalanceRow } from "@/components/balances/BalanceRow";
import { DecimalField, RowGroup } from "@/components/ui";
import { fonts } from "@/constants/theme";
import { useCompany } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Balance } from "@/utils/balance";
import type { Formatters } from "@/utils/formatters";
import { roundMoney } from "@/utils/money";
import { paymentAmountSchema, type PaymentFields } from "@/utils/payment-form";

interface PaymentAmountFieldsProps {
  form: UseFormReturn<PaymentFields, unknown, PaymentFields>;
  /** Null when the client is not on this phone. */
  balance: Balance | null;
}

function describeRemainder(amountDue: string, amount: string, { formatMoney }: Formatters): string {
  const remainder = new Big(amountDue).minus(amount);
  if (remainder.eq(0)) return "This settles the balance.";
  const value = formatMoney(roundMoney(remainder.abs()));
  return remainder.gt(0) ? `${value} will still be due.` : `The client will be ${value} in credit.`;
}

/** The client's balance, and the amount field with its effect on that balance. */
export function PaymentAmountFields({ form, balance }: PaymentAmountFieldsProps): ReactElement {
  const { control, setValue } = form;
  const { currency } = useCompany();
  const formatters = useFormatters();
  const amount = paymentAmountSchema.safeParse(useWatch({ control, name: "amount" })).data;
  const canSettle = balance && Number(balance.amountDue) > 0 && amount !== balance.amountDue;
  return (
    <>
      {balance && (
        <RowGroup>
          <BalanceRow balance={balance} />
        </RowGroup>
      )}
      <DecimalField
        control={control}
        name="amount"
        label="Amount"
        unit={currency}
        placeholder="0"
        autoFocus
        maxFontSizeMultiplier={1.4}
        style={styles.amount}
        hint={
          balance && amount ? describeRemainder(balance.amountDue, amount, formatters) : undefined
        }
        labelAction={
          canSettle
            ? {
                label: "Pay in full",
                onPress: () => setValue("amount", balance.amountDue, { shouldValidate: true }),
              }
            : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fonts.bold, fontSize: 24 },
});
