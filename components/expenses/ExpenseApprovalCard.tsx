import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ApprovalCard, type ApprovalControls } from "@/components/approvals/ApprovalCard";
import { PhotoGrid } from "@/components/photos";
import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { AppText, StatusChip, TintedIcon, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { getExpenseIcon, getExpenseTitle } from "@/utils/expenses";

import { DistanceChip } from "./DistanceChip";

const RECEIPT_SIZE = 56;

interface ExpenseApprovalCardProps {
  expense: Expense;
  controls: ApprovalControls;
}

export function ExpenseApprovalCard({ expense, controls }: ExpenseApprovalCardProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const memberName = useOwnerName(expense);
  const { receiptUrl, note } = expense;
  const amount = formatMoney(expense.amount);
  return (
    <ApprovalCard
      controls={controls}
      subject={`${amount} for ${memberName}`}
      memberName={memberName}
      caption={`${getExpenseTitle(expense)} · ${formatDate(expense.date)}`}
      amount={amount}
    >
      <View style={styles.body}>
        {receiptUrl ? (
          <PhotoGrid urls={[receiptUrl]} label="Receipt" tileSize={RECEIPT_SIZE} />
        ) : (
          <TintedIcon name={getExpenseIcon(expense)} tone="neutral" size={RECEIPT_SIZE} />
        )}
        <Touchable onPress={() => router.push(`/expenses/${expense.id}`)} style={styles.details}>
          <AppText color={note ? "text" : "textSecondary"} numberOfLines={3}>
            {note || "No note"}
          </AppText>
          <DistanceChip expense={expense} />
          {!receiptUrl && expense.distanceKm === null && <StatusChip label="No receipt" />}
          {expense.duplicateId !== null && (
            <StatusChip tone="warning" icon="content-copy" label="Likely duplicate" />
          )}
          <LateArrivalNote enteredAt={expense.submittedAt} receivedAt={expense.submitReceivedAt} />
        </Touchable>
      </View>
    </ApprovalCard>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center", gap: spacing.xs },
});
