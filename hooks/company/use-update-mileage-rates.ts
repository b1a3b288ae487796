import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCompany, useOutbox } from "@/hooks/session/use-workspace";
import type { Company } from "@/types/entities";

/** Confirms itself or shows its failure, and resolves to whether it was saved. */
type UpdateMileageRates = (mileageRates: Company["mileageRates"]) => Promise<boolean>;

export function useUpdateMileageRates(): UpdateMileageRates {
  const company = useCompany();
  const outbox = useOutbox();
  const reportSave = useSaveFeedback();
  return (mileageRates) => {
    const write = outbox.update({
      entity: "companies",
      record: company,
      payload: { mileageRates },
      label: { title: "Mileage rates", detail: company.name, correctionRoute: "/settings/mileage" },
      isCorrection: true,
    });
    return reportSave(write, "Mileage rates saved");
  };
}
