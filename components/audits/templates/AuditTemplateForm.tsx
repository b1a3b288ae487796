import { type ReactElement, useState } from "react";

import { Banner, Button, ConfirmSheet, IconButton, StackScreen } from "@/components/ui";
import { CLIENT_TYPES } from "@/constants/clients";
import { useAuditTemplateActions } from "@/hooks/audits/use-audit-template-actions";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useRefusal } from "@/hooks/sync/use-refusal";
import type { AuditTemplate, Client } from "@/types/entities";
import { auditTemplateSchema, getAuditTemplateValues } from "@/utils/audit-template-form";

import { TemplateProducts } from "./TemplateProducts";
import { TemplateQuestions } from "./TemplateQuestions";

interface AuditTemplateFormProps {
  clientType: Client["type"];
  template: AuditTemplate | undefined;
}

export function AuditTemplateForm({ clientType, template }: AuditTemplateFormProps): ReactElement {
  const { saveTemplate, deleteTemplate } = useAuditTemplateActions(clientType);
  const refusal = useRefusal(template?.id ?? "");
  const [isDeleting, setIsDeleting] = useState(false);
  const [defaultValues] = useState(() => getAuditTemplateValues(template));
  const { form, clearDraft } = useDraftForm({
    draftKey: `audit-template/${clientType}`,
    schema: auditTemplateSchema,
    defaultValues,
  });
  const { control, handleSubmit, formState } = form;

  async function closeAfter(write: Promise<boolean>): Promise<void> {
    setIsDeleting(false);
    if (!(await write)) return;
    clearDraft();
    goBack();
  }

  return (
    <StackScreen
      title={`${CLIENT_TYPES[clientType].label} template`}
      subtitle="Applies to new audits only"
      actions={
        template && (
          <IconButton
            icon="trash-can-outline"
            label="Delete template"
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <Button
          label="Save template"
          isLoading={formState.isSubmitting}
          onPress={() =>
            void handleSubmit((values) => closeAfter(saveTemplate(template, values)))()
          }
        />
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <TemplateProducts control={control} />
      <TemplateQuestions control={control} />
      {template && (
        <ConfirmSheet
          isOpen={isDeleting}
          onClose={() => setIsDeleting(false)}
          title="Delete this template?"
          message="Reps can no longer audit this type of client. Past audits stay as they are."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void closeAfter(deleteTemplate(template))}
        />
      )}
    </StackScreen>
  );
}
