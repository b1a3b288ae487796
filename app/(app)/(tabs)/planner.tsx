import { router } from "expo-router";
import type { ReactElement } from "react";

import { Planner } from "@/components/planner/Planner";
import { FailureState, SkeletonRows, TabScreen } from "@/components/ui";
import { usePlannerSelection } from "@/hooks/planner/use-planner-selection";
import { describeError } from "@/services/api/error-messages";

export default function PlannerScreen(): ReactElement {
  const { member, date, error, refresh } = usePlannerSelection();
  if (member) {
    return <Planner member={member} date={date} onChange={(params) => router.setParams(params)} />;
  }
  return (
    <TabScreen title="Visit Planner">
      {error ? (
        <FailureState
          title="Couldn't load your team"
          message={describeError(error)}
          onRetry={refresh}
        />
      ) : (
        <SkeletonRows />
      )}
    </TabScreen>
  );
}
