import type { ReactElement, ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { Banner, Button, StackScreen } from "@/components/ui";
import type { DraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useRefusal } from "@/hooks/sync/use-refusal";

import { RestoredDraftBanner } from "./RestoredDraftBanner";

interface DraftFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  draftForm: DraftForm<Input, Output>;
  /** The edited record. If the server refused it, the cause is shown above the fields. */
  recordId?: string;
  submitLabel: string;
  /** Resolves to whether the fields were saved. */
  onSave: (fields: Output) => Promise<boolean>;
  onSaved?: () => void;
  /** Pinned above the submit button. */
  notice?: ReactNode;
  children: ReactNode;
}

/** The screen of a `useDraftForm` form that saves through the outbox. */
export function DraftFormScreen<Input extends FieldValues, Output>({
  draftForm,
  recordId = "",
  submitLabel,
  onSave,
  onSaved = goBack,
  notice,
  children,
  ...headerProps
}: DraftFormScreenProps<Input, Output>): ReactElement {
  const { form, clearDraft } = draftForm;
  const { isSubmitting } = useFormState({ control: form.control });
  const refusal = useRefusal(recordId);

  async function saveFields(fields: Output): Promise<void> {
    if (!(await onSave(fields))) return;
    clearDraft();
    onSaved();
  }

  return (
    <StackScreen
      {...headerProps}
      footer={
        <>
          {notice}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit(saveFields)()}
          />
        </>
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <RestoredDraftBanner draftForm={draftForm} />
      {children}
    </StackScreen>
  );
}
