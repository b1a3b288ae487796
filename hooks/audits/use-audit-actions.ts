import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Audit, Visit } from "@/types/entities";
import type { AuditFields } from "@/utils/audit-form";
import { calculateScores } from "@/utils/audits";

/** Each action confirms itself or shows its failure, and resolves to the saved id or to null. */
interface AuditActions {
  createAudit(visit: Visit, fields: AuditFields): Promise<string | null>;
  updateAudit(audit: Audit, fields: AuditFields): Promise<string | null>;
}

function createLabel(id: string, clientName: string): ItemLabel {
  return { title: "Shelf audit", detail: clientName, correctionRoute: `/audits/${id}/edit` };
}

function deriveScores(fields: AuditFields): Pick<Audit, "availabilityPct" | "shareOfShelfPct"> {
  const scores = calculateScores(fields.lines, fields.categoryFacings);
  return { ...scores, availabilityPct: scores.availabilityPct ?? 0 };
}

export function useAuditActions(): AuditActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const companyTime = useCompanyTime();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  async function createAudit(visit: Visit, fields: AuditFields): Promise<string | null> {
    const payload = { ...fields, id: createUuid(), clientId: visit.clientId, visitId: visit.id };
    const enteredAt = outbox.getEntryTime();
    const write = outbox.create({
      entity: "audits",
      label: createLabel(payload.id, visit.clientName),
      enteredAt,
      payload,
      record: {
        ...payload,
        ...deriveScores(fields),
        memberId: member.id,
        enteredAt,
        receivedAt: enteredAt,
        date: companyTime.getDate(enteredAt),
        clientName: visit.clientName,
      },
    });
    return (await reportSave(write, "Audit saved")) ? payload.id : null;
  }

  async function updateAudit(audit: Audit, fields: AuditFields): Promise<string | null> {
    const write = outbox.update({
      entity: "audits",
      label: createLabel(audit.id, audit.clientName),
      record: audit,
      payload: fields,
      derivedFields: deriveScores(fields),
      isCorrection: true,
    });
    return (await reportSave(write, "Audit saved")) ? audit.id : null;
  }

  return { createAudit, updateAudit };
}
