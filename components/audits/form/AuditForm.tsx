import { type ReactElement, type ReactNode, useState } from "react";

import { PhotoListField } from "@/components/photos";
import { RowGroup, SectionHeader, StackScreen, TextField } from "@/components/ui";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { type AuditFields, type AuditFormValues, auditSchema } from "@/utils/audit-form";

import { AuditFormFooter } from "./AuditFormFooter";
import { AuditLineFields } from "./AuditLineFields";
import { AuditQuestions } from "./AuditQuestions";

interface AuditFormProps {
  title: string;
  clientName: string;
  draftKey: string;
  /** Read once, so that a sync does not change the products or questions of an open form. */
  initialValues: AuditFormValues;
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
  const { form, clearDraft } = useDraftForm({ draftKey, schema: auditSchema, defaultValues });
  const { control, getValues, handleSubmit } = form;
  // A restored draft can hold the products and questions of an older template.
  const [{ lines, answers }] = useState(() => getValues());

  async function saveAudit(fields: AuditFields): Promise<void> {
    const auditId = await onSave(fields);
    if (auditId === null) return;
    clearDraft();
    onSaved(auditId);
  }

  return (
    <StackScreen
      title={title}
      subtitle={clientName}
      footer={
        <AuditFormFooter
          control={control}
          submitLabel={submitLabel}
          onSubmit={() => void handleSubmit(saveAudit)()}
        />
      }
    >
      {notice}
      <SectionHeader title="Must-stock products" />
      <RowGroup>
        {lines.map(({ productId, name }, index) => (
          <AuditLineFields key={productId} control={control} index={index} name={name} />
        ))}
      </RowGroup>
      <SectionHeader title="The whole category" />
      <TextField
        control={control}
        name="categoryFacings"
        label="Total facings"
        hint="Count the front row of every brand on the shelf, ours included."
        inputMode="numeric"
        selectTextOnFocus
      />
      <AuditQuestions control={control} questions={answers} />
      <PhotoListField control={control} name="photoUrls" label="Shelf photos (optional)" />
    </StackScreen>
  );
}
