import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useEntryFields } from "@/hooks/records/use-entry-fields";
import { useRecords } from "@/hooks/records/use-records";
import { useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime } from "@/hooks/use-company-time";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { FieldReport } from "@/types/entities";
import { getChangedFields } from "@/utils/changed-fields";
import type { FieldReportFields } from "@/utils/field-report-form";

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface FieldReportActions {
  createReport(fields: FieldReportFields): Promise<boolean>;
  updateReport(report: FieldReport, fields: FieldReportFields): Promise<boolean>;
  deleteReport(report: FieldReport): Promise<boolean>;
}

function createLabel(id: string, { type }: FieldReportFields): ItemLabel {
  const detail = FIELD_REPORT_TYPES[type].label;
  return { title: "Field report", detail, correctionRoute: `/field-reports/${id}/edit` };
}

export function useFieldReportActions(): FieldReportActions {
  const outbox = useOutbox();
  const getEntryFields = useEntryFields();
  const companyTime = useCompanyTime();
  const clientsById = useRecords("clients").recordsById;
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  function getClientName({ clientId }: FieldReportFields): string | null {
    return clientsById.get(clientId ?? "")?.name ?? null;
  }

  function createReport(fields: FieldReportFields): Promise<boolean> {
    const payload = { ...fields, id: createUuid() };
    const entryFields = getEntryFields();
    const { enteredAt } = entryFields;
    const write = outbox.create({
      entity: "field-reports",
      label: createLabel(payload.id, fields),
      enteredAt,
      payload,
      record: {
        ...payload,
        ...entryFields,
        date: companyTime.getDate(enteredAt),
        clientName: getClientName(fields),
      },
    });
    return reportSave(write, "Report filed");
  }

  function updateReport(report: FieldReport, fields: FieldReportFields): Promise<boolean> {
    const payload = getChangedFields(report, fields);
    const write = outbox.update({
      entity: "field-reports",
      label: createLabel(report.id, fields),
      record: report,
      payload,
      derivedFields: "clientId" in payload ? { clientName: getClientName(fields) } : {},
      isCorrection: true,
    });
    return reportSave(write, "Report saved");
  }

  function deleteReport(report: FieldReport): Promise<boolean> {
    const label = { title: "Deleted report", detail: FIELD_REPORT_TYPES[report.type].label };
    const write = outbox.delete({ entity: "field-reports", label, record: report });
    return reportSave(write, "Report deleted");
  }

  return { createReport, updateReport, deleteReport };
}
