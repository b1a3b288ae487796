import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { type OwnerStatus, useExpenseActions } from "@/hooks/expenses/use-expense-actions";
import { useMyExpenses } from "@/hooks/expenses/use-my-expenses";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useCompanyTime, useToday } from "@/hooks/use-company-time";
import { isRefused } from "@/services/outbox/outbox-item";
import type { Expense } from "@/types/entities";
import {
  createExpenseFormSchema,
  type ExpenseFields,
  type ExpenseFormValues,
  getBlankFormValues,
  getDateLimits,
  getExpenseFormValues,
} from "@/utils/expense-form";

export type ExpenseFormHandle = UseFormReturn<ExpenseFormValues, unknown, ExpenseFields>;

export interface ExpenseFormSource {
  /** The expense to edit. Without it, the form creates one. */
  expense?: Expense;
  /** A rejected expense whose values a new one starts with. */
  copiedExpense?: Expense;
}

interface ExpenseFormState {
  draftForm: DraftForm<ExpenseFormValues, ExpenseFields>;
  dateLimits: { minDate: string; maxDate: string };
  saveExpense(status: OwnerStatus): void;
}

export function useExpenseForm(
  { expense, copiedExpense }: ExpenseFormSource,
  onSaved: () => void,
): ExpenseFormState {
  const today = useToday();
  const companyTime = useCompanyTime();
  const { createExpense, updateExpense } = useExpenseActions();
  const lastMode = useMyExpenses().expenses.find(({ mode }) => mode)?.mode ?? null;
  // Changes are relative to the expense as the form opened it, so that a sync is not reverted.
  const [originalExpense] = useState(expense);
  const source = expense ?? copiedExpense;
  const [defaultValues] = useState(() =>
    source ? getExpenseFormValues(source) : getBlankFormValues(today, lastMode),
  );

  // A correction keeps the refused item's entry time, at which the server judges the date.
  const refusedItem = useSyncStatus().items.find(
    (item) => item.recordId === expense?.id && isRefused(item),
  );
  const entryDate = refusedItem ? companyTime.getDate(refusedItem.enteredAt) : today;
  const acceptedDate = expense?.status === "submitted" && !refusedItem ? expense.date : undefined;
  const draftForm = useDraftForm({
    draftKey: `expense/${source?.id ?? "new"}`,
    schema: createExpenseFormSchema(entryDate, acceptedDate),
    defaultValues,
  });

  async function writeExpense(fields: ExpenseFields, status: OwnerStatus): Promise<void> {
    const write = originalExpense
      ? updateExpense(originalExpense, fields, status)
      : createExpense(fields, status);
    if (!(await write)) return;
    draftForm.clearDraft();
    onSaved();
  }

  return {
    draftForm,
    dateLimits: getDateLimits(entryDate),
    saveExpense: (status) =>
      void draftForm.form.handleSubmit((fields) => writeExpense(fields, status))(),
  };
}
