import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { Banner, EmptyState, StackScreen } from "@/components/ui";
import { useAuditActions } from "@/hooks/audits/use-audit-actions";
import { type NewAudit, useNewAudit } from "@/hooks/audits/use-new-audit";
import { useRecord } from "@/hooks/records/use-record";
import { useFormatters } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";

import { AuditForm } from "./AuditForm";

const TITLE = "Shelf audit";

function LoadedForm(props: { visit: Visit; initialAudit: NewAudit | null }): ReactElement {
  const { visit, initialAudit } = props;
  const { formatDate } = useFormatters();
  const { createAudit } = useAuditActions();
  // Read once, so that the form stays open when a sync deletes its template.
  const [newAudit] = useState(initialAudit);
  if (!newAudit) {
    return (
      <StackScreen title={TITLE} subtitle={visit.clientName}>
        <EmptyState
          icon="clipboard-check-outline"
          title="Nothing to audit here"
          message="Ask your admin to choose the must-stock products for this type of client."
        />
      </StackScreen>
    );
  }
  const { values, lastAuditDate } = newAudit;
  const message =
    lastAuditDate &&
    `Filled in from the audit of ${formatDate(lastAuditDate)}. Update what changed.`;
  return (
    <AuditForm
      title={TITLE}
      clientName={visit.clientName}
      draftKey={`audit/new/${visit.sourceVisitId ?? visit.id}`}
      initialValues={values}
      notice={message ? <Banner icon="history" message={message} /> : null}
      submitLabel="Finish audit"
      onSave={(fields) => createAudit(visit, fields)}
      onSaved={(auditId) => router.replace(`/audits/${auditId}`)}
    />
  );
}

export function NewAuditForm({ visitId }: { visitId: string }): ReactElement {
  const { record: visit, ...readState } = useRecord("visits", visitId);
  const { newAudit, isLoading } = useNewAudit(visit?.clientId ?? "");
  if (!visit || isLoading)
    return <RecordPlaceholder title={TITLE} subject="this visit" {...readState} />;
  return <LoadedForm visit={visit} initialAudit={newAudit} />;
}
