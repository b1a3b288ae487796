import type { ReactElement } from "react";

import { AppText, Button, Card, StackScreen } from "@/components/ui";
import { TRAVEL_MODES } from "@/constants/travel-modes";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useDraftForm } from "@/hooks/forms/use-draft-form";
import { goBack } from "@/hooks/navigation/go-back";
import { useCompany, useOutbox } from "@/hooks/session/use-workspace";
import { getMileageFormValues, mileageFormSchema, toMileageRates } from "@/utils/mileage-form";

import { MileageRateField } from "./MileageRateField";

export function MileageRatesForm(): ReactElement {
  const company = useCompany();
  const outbox = useOutbox();
  const reportSave = useSaveFeedback();
  const { form, clearDraft } = useDraftForm({
    draftKey: "mileage-rates",
    schema: mileageFormSchema,
    defaultValues: getMileageFormValues(company.mileageRates),
  });

  const saveRates = form.handleSubmit(async (values) => {
    const write = outbox.update({
      entity: "companies",
      record: company,
      payload: { mileageRates: toMileageRates(values) },
      label: { title: "Mileage rates", detail: company.name, correctionRoute: "/settings/mileage" },
      isCorrection: true,
    });
    if (!(await reportSave(write, "Mileage rates saved"))) return;
    clearDraft();
    goBack();
  });

  return (
    <StackScreen
      title="Mileage rates"
      footer={
        <Button
          label="Save rates"
          isLoading={form.formState.isSubmitting}
          onPress={() => void saveRates()}
        />
      }
    >
      <AppText color="textSecondary">
        A rate suggests the amount of a travel expense. Leave it empty where you repay the fare.
      </AppText>
      <Card>
        {TRAVEL_MODES.map((mode) => (
          <MileageRateField key={mode} form={form} mode={mode} />
        ))}
      </Card>
    </StackScreen>
  );
}
