import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";

interface PaymentAmountProps {
  amount: string;
  isVoided: boolean;
  variant?: "title" | "rowTitle";
}

/** A voided amount is struck through. */
export function PaymentAmount({
  amount,
  isVoided,
  variant = "rowTitle",
}: PaymentAmountProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <AppText
      variant={variant}
      color={isVoided ? "textSecondary" : "text"}
      isNumeric
      style={isVoided && styles.voided}
    >
      {formatMoney(amount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: "line-through" },
});
