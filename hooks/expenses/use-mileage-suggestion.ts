import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";

import type { ExpenseFormHandle } from "@/hooks/expenses/use-expense-form";
import { useCompany } from "@/hooks/session/use-workspace";
import { distanceSchema } from "@/utils/expense-form";
import { calculateMileageAmount } from "@/utils/expenses";

interface MileageSuggestion {
  distanceKm: string;
  ratePerKm: string;
  amount: string;
}

/** Keeps the form's amount at distance × rate, until the user types another amount. */
export function useMileageSuggestion(form: ExpenseFormHandle): MileageSuggestion | null {
  const { control, getValues, setValue } = form;
  const [category, mode, distanceText] = useWatch({
    control,
    name: ["category", "mode", "distanceKm"],
  });
  const ratePerKm = useCompany().mileageRates.find((rate) => rate.mode === mode)?.ratePerKm;
  const distanceKm = distanceSchema.safeParse(distanceText).data;
  const suggestion =
    category === "travel" && ratePerKm && distanceKm
      ? { distanceKm, ratePerKm, amount: calculateMileageAmount(distanceKm, ratePerKm) }
      : null;

  const suggestedAmount = suggestion?.amount ?? "";
  const previousAmountRef = useRef(suggestedAmount);
  useEffect(() => {
    const previousAmount = previousAmountRef.current;
    previousAmountRef.current = suggestedAmount;
    if (suggestedAmount !== previousAmount && ["", previousAmount].includes(getValues("amount"))) {
      setValue("amount", suggestedAmount, { shouldValidate: suggestedAmount !== "" });
    }
  }, [suggestedAmount, getValues, setValue]);

  return suggestion;
}
