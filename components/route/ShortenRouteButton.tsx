import { type ReactElement, useState } from "react";

import { Button, type ButtonProps } from "@/components/ui";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useToast } from "@/hooks/feedback/use-toast";
import { useFormatters } from "@/hooks/use-company-time";
import { useReorderVisits } from "@/hooks/visits/use-reorder-visits";
import type { Coordinates } from "@/utils/distance";
import { listPins, type RouteStop, shortenRoute } from "@/utils/route-plan";
import { isRemaining } from "@/utils/visits";

/** A smaller saving is not worth a change of plan. */
const MIN_SAVING_M = 10;

interface ShortenRouteButtonProps extends Pick<ButtonProps, "size" | "style" | "variant"> {
  /** The whole day. Only its remaining visits without a plan time are moved. */
  stops: readonly RouteStop[];
  /** Where the route begins. The default is the last started visit, if there is one. */
  start?: Coordinates | null;
}

function hasPlanTime({ visit }: RouteStop): boolean {
  return visit.plannedTime !== null;
}

/** Renders nothing unless at least two remaining stops have a pin. */
export function ShortenRouteButton({
  stops,
  start,
  ...buttonProps
}: ShortenRouteButtonProps): ReactElement | null {
  const reorderVisits = useReorderVisits();
  const reportSave = useSaveFeedback();
  const showToast = useToast();
  const { formatDistance } = useFormatters();
  const [isWorking, setIsWorking] = useState(false);
  const remainingStops = stops.filter(({ visit }) => isRemaining(visit));
  if (listPins(remainingStops).length < 2) return null;

  function saveOrder(orderedStops: readonly RouteStop[]): Promise<void> {
    return reorderVisits(orderedStops.map(({ visit }) => visit));
  }

  async function applyShortestRoute(): Promise<void> {
    const lastVisitedPin = listPins(stops.filter(({ visit }) => visit.startAt)).at(-1);
    const result = shortenRoute(remainingStops, start ?? lastVisitedPin, hasPlanTime);
    if (result.savedM < MIN_SAVING_M) {
      const message = remainingStops.some(hasPlanTime)
        ? "No shorter route keeps the planned times"
        : "This is already the shortest route";
      return showToast(message, { tone: "info" });
    }
    const undo = (): void => void reportSave(saveOrder(remainingStops), "Previous order restored");
    const message = `Route shortened by ${formatDistance(result.savedM)}`;
    await reportSave(saveOrder(result.stops), message, undo);
  }

  function handlePress(): void {
    setIsWorking(true);
    // The search blocks the JavaScript thread, so the spinner renders first.
    setTimeout(() => void applyShortestRoute().finally(() => setIsWorking(false)));
  }

  return (
    <Button
      label="Shorten route"
      icon="auto-fix"
      variant="secondary"
      isLoading={isWorking}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
