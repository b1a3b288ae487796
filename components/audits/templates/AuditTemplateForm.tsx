import { type ReactElement, useState } from "react";

import { DeleteButton } from "@/components/forms/DeleteButton";
import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { CLIENT_TYPES } from "@/constants/clients";
import { useAuditTemplateActions } from "@/hooks/audits/use-audit-template-actions";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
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
  const [defaultValues] = useState(() => getAuditTemplateValues(template));
  const draftForm = useDraftForm({
    draftKey: `audit-template/${clientType}`,
    schema: auditTemplateSchema,
    defaultValues,
  });
  const { control } = draftForm.form;
  return (
    <DraftFormScreen
      title={`${CLIENT_TYPES[clientType].label} template`}
      subtitle="Applies to new audits only"
      actions={
        template && (
          <DeleteButton
            noun="template"
            message="Reps can no longer audit this type of client. Past audits stay as they are."
            onDelete={() => deleteTemplate(template)}
            onDeleted={draftForm.clearDraft}
          />
        )
      }
      draftForm={draftForm}
      recordId={template?.id}
      submitLabel="Save template"
      onSave={(values) => saveTemplate(template, values)}
    >
      <TemplateProducts control={control} />
      <TemplateQuestions control={control} />
    </DraftFormScreen>
  );
}
