import { CLIENT_TYPES } from "@/constants/clients";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import type { AuditTemplate, Client } from "@/types/entities";
import { assignQuestionIds, type AuditTemplateValues } from "@/utils/audit-template-form";

const ENTITY = "audit-templates";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface AuditTemplateActions {
  /** Creates the template when `template` is undefined. */
  saveTemplate(template: AuditTemplate | undefined, values: AuditTemplateValues): Promise<boolean>;
  deleteTemplate(template: AuditTemplate): Promise<boolean>;
}

export function useAuditTemplateActions(clientType: Client["type"]): AuditTemplateActions {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();
  const detail = CLIENT_TYPES[clientType].label;

  function writeTemplate(
    template: AuditTemplate | undefined,
    values: AuditTemplateValues,
  ): Promise<void> {
    const correctionRoute = `/audit-templates/${clientType}`;
    const options = {
      entity: ENTITY,
      label: { title: "Audit template", detail, correctionRoute },
    } as const;
    const questions = assignQuestionIds(values.questions, template?.questions ?? [], createUuid);
    const payload = { ...values, questions };
    if (template)
      return outbox.update({ ...options, record: template, payload, isCorrection: true });
    const record = { ...payload, id: createUuid(), clientType };
    return outbox.create({ ...options, payload: record, record });
  }

  function deleteTemplate(record: AuditTemplate): Promise<boolean> {
    const label = { title: "Deleted audit template", detail };
    return reportSave(outbox.delete({ entity: ENTITY, label, record }), "Template deleted");
  }

  return {
    saveTemplate: (template, values) =>
      reportSave(writeTemplate(template, values), "Template saved"),
    deleteTemplate,
  };
}
