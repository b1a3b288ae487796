import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useAuditActions } from "@/hooks/audits/use-audit-actions";
import { goBack } from "@/hooks/navigation/go-back";
import { useRefusal } from "@/hooks/sync/use-refusal";
import type { Audit } from "@/types/entities";
import { getAuditFormValues } from "@/utils/audit-form";

import { AuditForm } from "./AuditForm";

export function EditAuditForm({ audit }: { audit: Audit }): ReactElement {
  const { updateAudit } = useAuditActions();
  const refusal = useRefusal(audit.id);
  return (
    <AuditForm
      title="Edit audit"
      clientName={audit.clientName}
      draftKey={`audit/${audit.id}`}
      initialValues={getAuditFormValues(audit)}
      notice={refusal ? <Banner tone="danger" message={refusal} /> : null}
      submitLabel="Save changes"
      onSave={(fields) => updateAudit(audit, fields)}
      onSaved={() => goBack()}
    />
  );
}
