import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { isDistancePlausible } from "@/utils/expenses";

/** The claimed distance beside the tracked one. Renders nothing without a claimed distance. */
export function DistanceChip({ expense }: { expense: Expense }): ReactElement | null {
  const { formatKilometers } = useFormatters();
  const { distanceKm, trackedDistanceKm } = expense;
  if (distanceKm === null) return null;
  const claim = `${formatKilometers(distanceKm)} claimed`;
  // The server adds the tracked distance when the submission arrives.
  if (expense.submitReceivedAt === null) return <StatusChip label={claim} />;
  if (trackedDistanceKm === null) {
    return <StatusChip icon="map-marker-off-outline" label={`${claim}, no tracking`} />;
  }
  const isPlausible = isDistancePlausible(Number(distanceKm), trackedDistanceKm);
  return (
    <StatusChip
      tone={isPlausible ? "success" : "warning"}
      icon={isPlausible ? "check" : "alert-outline"}
      label={`${claim}, ${formatKilometers(trackedDistanceKm)} tracked`}
    />
  );
}
