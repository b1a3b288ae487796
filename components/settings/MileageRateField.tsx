import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { DecimalField } from "@/components/ui";
import { TRAVEL_MODE_LABELS, type TravelMode } from "@/constants/travel-modes";
import { useCompany } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import { mileageRateSchema, type MileageFormValues } from "@/utils/mileage-form";

const EXAMPLE_DISTANCE_KM = 100;

interface MileageRateFieldProps<Output> {
  form: UseFormReturn<MileageFormValues, unknown, Output>;
  mode: TravelMode;
}

/** The example amount reveals a misplaced decimal separator. */
export function MileageRateField<Output>({
  form: { control },
  mode,
}: MileageRateFieldProps<Output>): ReactElement {
  const { currency } = useCompany();
  const { formatMoney } = useFormatters();
  const rate = mileageRateSchema.safeParse(useWatch({ control, name: mode })).data;
  const amount = rate && new Big(rate).times(EXAMPLE_DISTANCE_KM).toFixed(2);
  return (
    <DecimalField
      control={control}
      name={mode}
      label={TRAVEL_MODE_LABELS[mode]}
      unit={`${currency} per km`}
      placeholder="No rate"
      hint={amount ? `${EXAMPLE_DISTANCE_KM} km pays ${formatMoney(amount)}` : undefined}
    />
  );
}
