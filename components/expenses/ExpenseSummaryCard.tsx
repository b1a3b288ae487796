import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Card, TintedIcon } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { getExpenseIcon, getExpenseTitle } from "@/utils/expenses";

import { DistanceChip } from "./DistanceChip";

export function ExpenseSummaryCard({ expense }: { expense: Expense }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <View style={styles.header}>
        <TintedIcon name={getExpenseIcon(expense)} size={52} />
        <View style={styles.text}>
          <AppText variant="title" isNumeric>
            {formatMoney(expense.amount)}
          </AppText>
          <AppText variant="caption">{getExpenseTitle(expense)}</AppText>
        </View>
      </View>
      {expense.note ? <AppText selectable>{expense.note}</AppText> : null}
      <DistanceChip expense={expense} />
      <LateArrivalNote enteredAt={expense.submittedAt} receivedAt={expense.submitReceivedAt} />
      <UnsentChip id={expense.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  text: { maxWidth: "100%" },
});
