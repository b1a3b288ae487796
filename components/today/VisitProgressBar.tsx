import type { ReactElement } from "react";

import { ProgressBar } from "@/components/ui";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { calculateDayProgress } from "@/utils/visits";

/** Renders nothing on a day with no planned visits. */
export function VisitProgressBar(): ReactElement | null {
  const { completedCount, plannedCount } = calculateDayProgress(useMyVisits().dayVisits);
  if (plannedCount === 0) return null;
  return <ProgressBar label="Visits completed" progress={completedCount / plannedCount} isOnHero />;
}
