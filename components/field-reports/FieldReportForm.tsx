import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ClientField } from "@/components/clients/ClientField";
import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { PhotoListField } from "@/components/photos";
import { ChoiceField, TextField } from "@/components/ui";
import { listOptions } from "@/components/ui/list-options";
import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { useFieldReportActions } from "@/hooks/field-reports/use-field-report-actions";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import type { FieldReport } from "@/types/entities";
import { fieldReportSchema, getFieldReportFields } from "@/utils/field-report-form";

const TYPE_OPTIONS = listOptions(FIELD_REPORT_TYPES).map(({ value, label }) => ({ value, label }));

/** Edits `report`, or files a report without it. */
export function FieldReportForm({ report }: { report?: FieldReport }): ReactElement {
  const { createReport, updateReport } = useFieldReportActions();
  // Changes are relative to the report as the form opened it, so that a sync is not reverted.
  const [originalReport] = useState(report);
  const draftForm = useDraftForm({
    draftKey: `field-report/${report?.id ?? "new"}`,
    schema: fieldReportSchema,
    defaultValues: getFieldReportFields(originalReport),
  });
  const { control } = draftForm.form;
  const type = useWatch({ control, name: "type" });
  return (
    <DraftFormScreen
      title={report ? "Edit report" : "New report"}
      draftForm={draftForm}
      recordId={report?.id}
      submitLabel={report ? "Save changes" : "File report"}
      onSave={(fields) =>
        originalReport ? updateReport(originalReport, fields) : createReport(fields)
      }
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="text"
        label="What did you see?"
        placeholder={FIELD_REPORT_TYPES[type].prompt}
        multiline
      />
      <PhotoListField control={control} name="photoUrls" label="Photos" />
      <ClientField
        control={control}
        name="clientId"
        label="Client"
        placeholder="Optional"
        isClearable
      />
    </DraftFormScreen>
  );
}
