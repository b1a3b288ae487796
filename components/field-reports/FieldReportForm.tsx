import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { ClientField } from "@/components/clients/ClientField";
import { PhotoListField } from "@/components/photos";
import { Banner, Button, ChoiceField, StackScreen, TextField } from "@/components/ui";
import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { useFieldReportActions } from "@/hooks/field-reports/use-field-report-actions";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useRefusal } from "@/hooks/sync/use-refusal";
import type { FieldReport } from "@/types/entities";
import {
  type FieldReportFields,
  fieldReportSchema,
  getFieldReportFields,
} from "@/utils/field-report-form";
import { listOptions } from "@/components/ui/list-options";

const TYPE_OPTIONS = listOptions(FIELD_REPORT_TYPES).map(({ value, label }) => ({ value, label }));

/** Edits `report`, or files a report without it. */
export function FieldReportForm({ report }: { report?: FieldReport }): ReactElement {
  const { createReport, updateReport } = useFieldReportActions();
  const refusal = useRefusal(report?.id ?? "");
  // Changes are relative to the report as the form opened it, so that a sync is not reverted.
  const [originalReport] = useState(report);
  const { form, clearDraft } = useDraftForm({
    draftKey: `field-report/${report?.id ?? "new"}`,
    schema: fieldReportSchema,
    defaultValues: getFieldReportFields(originalReport),
  });
  const { control, handleSubmit, formState } = form;
  const type = useWatch({ control, name: "type" });

  async function saveReport(fields: FieldReportFields): Promise<void> {
    const write = originalReport ? updateReport(originalReport, fields) : createReport(fields);
    if (!(await write)) return;
    clearDraft();
    goBack();
  }

  return (
    <StackScreen
      title={report ? "Edit report" : "New report"}
      footer={
        <Button
          label={report ? "Save changes" : "File report"}
          isLoading={formState.isSubmitting}
          onPress={() => void handleSubmit(saveReport)()}
        />
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="text"
        label="What did you see?"
        placeholder={FIELD_REPORT_TYPES[type].prompt}
        multiline
      />
      <PhotoListField control={control} name="photoUrls" label="Photos" />
      <ClientField control={control} name="clientId" label="Client (optional)" isClearable />
    </StackScreen>
  );
}
