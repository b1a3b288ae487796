import { type ReactElement, useState } from "react";

import { FailureState, Skeleton, SkeletonRows } from "@/components/ui";
import { radius } from "@/constants/theme";
import { usePlanActions } from "@/hooks/planner/use-plan-actions";
import type { WeekPlan } from "@/hooks/planner/use-week-plan";
import { useRecords } from "@/hooks/records/use-records";
import { useRouteStops } from "@/hooks/visits/use-route-stops";
import { describeError } from "@/services/api/error-messages";

import { EmptyDay } from "./EmptyDay";
import { RouteCard } from "./RouteCard";
import { StopList } from "./StopList";
import { VisitMenu } from "./VisitMenu";

interface DayPlanProps {
  week: WeekPlan;
  /** Absent when nothing can be added to the day. */
  onAddClients: (() => void) | undefined;
}

export function DayPlan({ week, onAddClients }: DayPlanProps): ReactElement {
  const { day } = week;

  const clients = useRecords("clients");
  const stops = useRouteStops(day.visits);
  const { reorderVisits } = usePlanActions(day);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  // Without the clients, every stop would be shown as having no pin.
  if (week.isLoading || clients.isLoading) {
    return (
      <>
        <Skeleton height={224} borderRadius={radius.card} />
        <SkeletonRows />
      </>
    );
  }
  if (week.error)
    return (
      <FailureState
        title="Couldn't load this week"
        message={describeError(week.error)}
        onRetry={week.refresh}
      />
    );
  if (stops.length === 0) return <EmptyDay day={day} onAddClients={onAddClients} />;
  return (
    <>
      <RouteCard stops={stops} />
      <StopList stops={stops} onSelect={({ id }) => setSelectedId(id)} onReorder={reorderVisits} />
      <VisitMenu
        day={day}
        visit={day.visits.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
