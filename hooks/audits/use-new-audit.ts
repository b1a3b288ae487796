import { useRecords } from "@/hooks/records/use-records";
import { type AuditFormValues, buildNewAuditValues } from "@/utils/audit-form";
import { findLastAudit } from "@/utils/audits";

export interface NewAudit {
  values: AuditFormValues;
  /** The date of the audit that `values` come from. */
  lastAuditDate: string | undefined;
}

/** `newAudit` is null unless the client's type has a template with an active product. */
export function useNewAudit(clientId: string): { newAudit: NewAudit | null; isLoading: boolean } {
  const clients = useRecords("clients");
  const templates = useRecords("audit-templates");
  const products = useRecords("products");
  const audits = useRecords("audits");
  const isLoading = [clients, templates, products, audits].some((it) => it.isLoading);
  const client = clients.recordsById.get(clientId);
  const template = templates.records.find(({ clientType }) => clientType === client?.type);
  if (!client || !template) return { newAudit: null, isLoading };

  const lastAudit = findLastAudit(client, audits.records);
  const values = buildNewAuditValues(template, products.recordsById, lastAudit);
  const newAudit = values.lines.length > 0 ? { values, lastAuditDate: lastAudit?.date } : null;
  return { newAudit, isLoading };
}
