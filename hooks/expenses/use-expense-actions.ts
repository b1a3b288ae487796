import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useEntryFields } from "@/hooks/records/use-entry-fields";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-company-time";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Expense } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";
import type { ExpenseFields } from "@/utils/expense-form";
import { getExpenseTitle } from "@/utils/expenses";

export type OwnerStatus = "draft" | "submitted";

const SUCCESS_MESSAGES = { draft: "Draft saved", submitted: "Expense submitted" };

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface ExpenseActions {
  createExpense(fields: ExpenseFields, status: OwnerStatus): Promise<boolean>;
  updateExpense(expense: Expense, fields: ExpenseFields, status: OwnerStatus): Promise<boolean>;
  deleteDraft(expense: Expense): Promise<boolean>;
}

export function useExpenseActions(): ExpenseActions {
  const outbox = useOutbox();
  const getEntryFields = useEntryFields();
  const { createUuid } = useAdapters();
  const { formatMoney } = useFormatters();
  const reportSave = useSaveFeedback();

  function createLabel(id: string, fields: ExpenseFields): ItemLabel {
    const detail = `${getExpenseTitle(fields)} · ${formatMoney(fields.amount)}`;
    return { title: "Expense", detail, correctionRoute: `/expenses/${id}/edit` };
  }

  function createExpense(fields: ExpenseFields, status: OwnerStatus): Promise<boolean> {
    const payload = { ...fields, id: createUuid(), status };
    const entryFields = getEntryFields();
    const { enteredAt } = entryFields;
    const write = outbox.create({
      entity: "expenses",
      label: createLabel(payload.id, fields),
      enteredAt,
      payload,
      record: {
        ...payload,
        ...entryFields,
        submittedAt: status === "submitted" ? enteredAt : null,
        submitReceivedAt: null,
        trackedDistanceKm: null,
        duplicateId: null,
        decisionBy: null,
        decidedAt: null,
        rejectReason: null,
      },
    });
    return reportSave(write, SUCCESS_MESSAGES[status]);
  }

  function updateExpense(
    expense: Expense,
    fields: ExpenseFields,
    status: OwnerStatus,
  ): Promise<boolean> {
    const changes = getChangedFields(expense, fields);
    const isSubmission = expense.status === "draft" && status === "submitted";
    const write = outbox.update({
      entity: "expenses",
      label: createLabel(expense.id, fields),
      record: expense,
      payload: isSubmission ? { ...changes, status } : changes,
      derivedFields: isSubmission ? { submittedAt: outbox.getEntryTime() } : {},
      isCorrection: true,
    });
    const message = expense.status === "draft" ? SUCCESS_MESSAGES[status] : "Expense saved";
    return reportSave(write, message);
  }

  function deleteDraft(expense: Expense): Promise<boolean> {
    const label = { title: "Deleted draft", detail: createLabel(expense.id, expense).detail };
    return reportSave(
      outbox.delete({ entity: "expenses", label, record: expense }),
      "Draft deleted",
    );
  }

  return { createExpense, updateExpense, deleteDraft };
}
