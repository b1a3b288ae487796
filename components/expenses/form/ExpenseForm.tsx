import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { DeleteButton } from "@/components/forms/DeleteButton";
import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { PhotoField } from "@/components/photos";
import {
  Banner,
  Button,
  ButtonRow,
  ChoiceField,
  DateField,
  StackScreen,
  TextField,
} from "@/components/ui";
import { listOptions } from "@/components/ui/list-options";
import { EXPENSE_CATEGORIES } from "@/constants/expenses";
import { useExpenseActions } from "@/hooks/expenses/use-expense-actions";
import { type ExpenseFormSource, useExpenseForm } from "@/hooks/expenses/use-expense-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";

import { AmountField } from "./AmountField";
import { TravelFields } from "./TravelFields";

const CATEGORY_OPTIONS = listOptions(EXPENSE_CATEGORIES).map(({ value, label }) => ({
  value,
  label,
}));

export function ExpenseForm({ expense, copiedExpense }: ExpenseFormSource): ReactElement {
  const listRoute = useCurrentMember().role === "rep" ? "/expenses" : "/my-expenses";
  const { draftForm, dateLimits, saveExpense } = useExpenseForm(
    { expense, copiedExpense },
    copiedExpense ? () => router.dismissTo(listRoute) : goBack,
  );
  const { deleteDraft } = useExpenseActions();
  const { form } = draftForm;
  const { control, formState } = form;
  const isTravel = useWatch({ control, name: "category" }) === "travel";
  const refusal = useRefusal(expense?.id ?? "");
  const isSubmitted = expense?.status === "submitted";
  return (
    <StackScreen
      title={expense ? "Edit expense" : "New expense"}
      subtitle={copiedExpense && "Copied from a rejected expense"}
      actions={
        expense?.status === "draft" && (
          <DeleteButton
            noun="draft"
            message="You can't get it back."
            onDelete={() => deleteDraft(expense)}
            onDeleted={draftForm.clearDraft}
          />
        )
      }
      footer={
        <ButtonRow>
          {!isSubmitted && (
            <Button
              label="Save draft"
              variant="secondary"
              isDisabled={formState.isSubmitting}
              onPress={() => saveExpense("draft")}
            />
          )}
          <Button
            label={isSubmitted ? "Save changes" : "Submit"}
            isLoading={formState.isSubmitting}
            onPress={() => saveExpense("submitted")}
          />
        </ButtonRow>
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <RestoredDraftBanner draftForm={draftForm} />
      {copiedExpense && (
        <Banner tone="warning" message={`Rejected: ${copiedExpense.rejectReason}`} />
      )}
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <DateField control={control} name="date" label="Date" {...dateLimits} />
      {isTravel && <TravelFields form={form} />}
      <AmountField form={form} />
      <PhotoField control={control} name="receiptUrl" label="Receipt" addLabel="Add receipt" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was it for?"
        multiline
      />
    </StackScreen>
  );
}
