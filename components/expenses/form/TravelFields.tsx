import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Button, ChoiceField, DecimalField } from "@/components/ui";
import { TRAVEL_MODE_LABELS, TRAVEL_MODES } from "@/constants/travel-modes";
import type { ExpenseFormHandle } from "@/hooks/expenses/use-expense-form";
import { useRouteEstimate } from "@/hooks/expenses/use-route-estimate";
import { useFormatters } from "@/hooks/use-company-time";
import { formatCount } from "@/utils/formatters";

const MODE_OPTIONS = TRAVEL_MODES.map((value) => ({ value, label: TRAVEL_MODE_LABELS[value] }));

export function TravelFields({ form }: { form: ExpenseFormHandle }): ReactElement {
  const { control, setValue } = form;
  const [date, distanceKm] = useWatch({ control, name: ["date", "distanceKm"] });
  const { formatKilometers } = useFormatters();
  const estimate = useRouteEstimate(date);
  const isEstimateUsed = estimate?.distanceKm === distanceKm;

  function getHint(): string | undefined {
    if (!estimate) return "No visit route on this day to estimate from.";
    if (!isEstimateUsed) return undefined;
    return `Estimate: straight lines between ${formatCount(estimate.visitCount, "visit")}. Change it if the road was longer.`;
  }

  return (
    <>
      <ChoiceField control={control} name="mode" label="Travelled by" options={MODE_OPTIONS} />
      <DecimalField
        control={control}
        name="distanceKm"
        label="Distance"
        unit="km"
        placeholder="Optional"
        hint={getHint()}
      />
      {estimate && !isEstimateUsed && (
        <Button
          label={`Use visit route, about ${formatKilometers(estimate.distanceKm)}`}
          icon="map-marker-distance"
          variant="tinted"
          size="compact"
          onPress={() => setValue("distanceKm", estimate.distanceKm, { shouldValidate: true })}
        />
      )}
    </>
  );
}
