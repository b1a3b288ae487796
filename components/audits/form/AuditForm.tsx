import { type ReactElement, type ReactNode, useState } from "react";
import type { FieldErrors } from "react-hook-form";
import type { TextInput } from "react-native";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import { PhotoListField } from "@/components/photos";
import { DataList, type ScrollTarget, SectionHeader, StackScreen } from "@/components/ui";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { type AuditFields, type AuditFormValues, auditSchema } from "@/utils/audit-form";

import { AuditFormFooter } from "./AuditFormFooter";
import { AuditLineFields } from "./AuditLineFields";
import { AuditProductsHeader } from "./AuditProductsHeader";
import { AuditQuestions } from "./AuditQuestions";
import { CategoryFacingsField } from "./CategoryFacingsField";

interface AuditFormProps {
  title: string;
  clientName: string;
  draftKey: string;
  /** Read once, so that a sync does not change the products or questions of an open form. */
  initialValues: AuditFormValues;
  /** A banner about `initialValues`. It is hidden while restored input replaces them. */
  notice: ReactNode;
  submitLabel: string;
  /** Resolves to the audit's id, or to null if it was not saved. */
  onSave: (fields: AuditFields) => Promise<string | null>;
  onSaved: (auditId: string) => void;
}

export function AuditForm(props: AuditFormProps): ReactElement {
  const { title, clientName, draftKey, initialValues, notice, submitLabel, onSave, onSaved } =
    props;
  const [defaultValues] = useState(initialValues);
  const draftForm = useDraftForm({ draftKey, schema: auditSchema, defaultValues });
  const { form, isDraftRestored, clearDraft } = draftForm;
  const { control, getValues, handleSubmit } = form;
  // A restored draft can hold the products and questions of an older template.
  const [restoredValues] = useState(() => getValues());
  const { lines, answers } = isDraftRestored ? restoredValues : defaultValues;
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();
  const [totalInput, setTotalInput] = useState<TextInput | null>();

  async function saveAudit(fields: AuditFields): Promise<void> {
    const auditId = await onSave(fields);
    if (auditId === null) return;
    clearDraft();
    onSaved(auditId);
  }

  /** The form cannot focus an unmounted row or a toggle. The questions are in the footer. */
  function showFirstError(errors: FieldErrors<AuditFormValues>): void {
    if (!errors.lines && errors.categoryFacings) return totalInput?.focus();
    const line = lines.find((_, index) => errors.lines?.[index]);
    setScrollTarget({ key: line?.productId ?? null });
  }

  return (
    <StackScreen
      title={title}
      subtitle={clientName}
      isScrollable={false}
      footer={
        <AuditFormFooter
          control={control}
          submitLabel={submitLabel}
          onSubmit={() => void handleSubmit(saveAudit, showFirstError)()}
        />
      }
    >
      <DataList
        hasInputs
        items={lines}
        getKey={({ productId }) => productId}
        renderItem={({ productId, name }, index) => (
          // The list recycles rows, and `key` binds a recycled row to the fields of its new product.
          <AuditLineFields key={productId} control={control} index={index} name={name} />
        )}
        scrollTarget={scrollTarget}
        header={
          <>
            {isDraftRestored ? <RestoredDraftBanner draftForm={draftForm} /> : notice}
            <AuditProductsHeader form={form} />
          </>
        }
        footer={
          <>
            <SectionHeader title="The whole category" />
            <CategoryFacingsField control={control} inputRef={setTotalInput} />
            <AuditQuestions control={control} questions={answers} />
            <PhotoListField control={control} name="photoUrls" label="Shelf photos (optional)" />
          </>
        }
      />
    </StackScreen>
  );
}
