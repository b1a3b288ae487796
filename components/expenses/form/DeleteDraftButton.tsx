import { useState, type ReactElement } from "react";

import { ConfirmSheet, IconButton } from "@/components/ui";
import { useExpenseActions } from "@/hooks/expenses/use-expense-actions";
import { goBack } from "@/hooks/navigation/go-back";
import type { Expense } from "@/types/entities";

interface DeleteDraftButtonProps {
  expense: Expense;
  onDeleted: () => void;
}

export function DeleteDraftButton({ expense, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { deleteDraft } = useExpenseActions();

  async function confirmDeletion(): Promise<void> {
    setIsOpen(false);
    if (!(await deleteDraft(expense))) return;
    onDeleted();
    goBack();
  }

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete draft" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Delete this draft?"
        message="You can't get it back."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
