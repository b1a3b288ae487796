import type { ReactElement } from "react";

import { DraftFormScreen } from "@/components/forms/DraftFormScreen";
import { AppText } from "@/components/ui";
import { TRAVEL_MODES } from "@/constants/travel-modes";
import { useUpdateMileageRates } from "@/hooks/company/use-update-mileage-rates";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { useCompany } from "@/hooks/session/use-workspace";
import { getMileageFormValues, mileageFormSchema, toMileageRates } from "@/utils/mileage-form";

import { MileageRateField } from "./MileageRateField";

export function MileageRatesForm(): ReactElement {
  const company = useCompany();
  const updateMileageRates = useUpdateMileageRates();
  const draftForm = useDraftForm({
    draftKey: "mileage-rates",
    schema: mileageFormSchema,
    defaultValues: getMileageFormValues(company.mileageRates),
  });
  return (
    <DraftFormScreen
      title="Mileage rates"
      draftForm={draftForm}
      recordId={company.id}
      submitLabel="Save rates"
      onSave={(values) => updateMileageRates(toMileageRates(values))}
    >
      <AppText color="textSecondary">
        A rate suggests the amount of a travel expense. Leave it empty where you repay the fare.
      </AppText>

      {TRAVEL_MODES.map((mode) => (
        <MileageRateField key={mode} form={draftForm.form} mode={mode} />
      ))}
    </DraftFormScreen>
  );
}
