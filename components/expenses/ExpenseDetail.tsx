import { router } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";

import { DecisionButtons } from "@/components/approvals/DecisionButtons";
import { PhotoGrid } from "@/components/photos";
import { SyncBanner } from "@/components/sync/SyncBanner";
import {
  Banner,
  Button,
  IconButton,
  SectionHeader,
  StackScreen,
  StatusChip,
} from "@/components/ui";
import { EXPENSE_STATUSES } from "@/constants/expenses";
import { useCanDecide } from "@/hooks/expenses/use-can-decide";
import { useExpenseReview } from "@/hooks/expenses/use-expense-review";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import type { Expense } from "@/types/entities";
import { isDecided } from "@/utils/expenses";

import { ExpenseFacts } from "./ExpenseFacts";
import { ExpenseSummaryCard } from "./ExpenseSummaryCard";
import { RejectExpensesSheet } from "./RejectExpensesSheet";

interface ExpenseDetailProps {
  expense: Expense;
  onRefresh: () => unknown;
}

export function ExpenseDetail({ expense, onRefresh }: ExpenseDetailProps): ReactElement {
  const { id, status, receiptUrl, rejectReason, duplicateId } = expense;
  const isOwn = useCurrentMember().id === expense.memberId;
  const ownerName = useOwnerName(expense);
  const canDecide = useCanDecide()(expense);
  const canEdit = isOwn && !isDecided(expense);
  const refusal = useRefusal(id);
  const reviewExpenses = useExpenseReview();
  const [isRejecting, setIsRejecting] = useState(false);
  const openForm = (): void => router.push(`/expenses/${id}/edit`);

  function renderFooter(): ReactNode {
    if (canEdit && refusal) return <Button label="Correct expense" onPress={openForm} />;
    if (canDecide) {
      return (
        <DecisionButtons
          labels={{ approve: "Approve", reject: "Reject" }}
          subject="this expense"
          onApprove={() => void reviewExpenses([expense], { status: "approved" })}
          onReject={() => setIsRejecting(true)}
        />
      );
    }
    if (!isOwn || status !== "rejected") return null;
    const openCopy = (): void => router.push(`/expenses/new?copyOf=${id}`);
    return <Button label="Copy to a new draft" icon="content-copy" onPress={openCopy} />;
  }

  return (
    <StackScreen
      title="Expense"
      subtitle={isOwn ? undefined : ownerName}
      status={<StatusChip {...EXPENSE_STATUSES[status]} />}
      actions={
        canEdit && <IconButton icon="pencil-outline" label="Edit expense" onPress={openForm} />
      }
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <SyncBanner />
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      {rejectReason ? <Banner tone="danger" message={`Rejected: ${rejectReason}`} /> : null}
      {canDecide && duplicateId !== null && (
        <Banner
          tone="warning"
          icon="content-copy"
          message="Likely duplicate. Another expense has this date, category and amount."
          onPress={() => router.push(`/expenses/${duplicateId}`)}
        />
      )}
      <ExpenseSummaryCard expense={expense} />
      <ExpenseFacts expense={expense} />
      {receiptUrl !== null && (
        <>
          <SectionHeader title="Receipt" />
          <PhotoGrid urls={[receiptUrl]} label="Receipt" tileSize={200} />
        </>
      )}
      <RejectExpensesSheet
        expenses={isRejecting ? [expense] : []}
        onClose={() => setIsRejecting(false)}
      />
    </StackScreen>
  );
}
