import type { ReactElement } from "react";

import { AppText, HeroCard } from "@/components/ui";
import { METRIC_LABELS } from "@/constants/targets";
import type { MonthResult } from "@/types/entities";
import { sumTeamResults, type TargetMetric } from "@/utils/targets";

import { TargetMeter } from "./TargetMeter";

interface TeamResultCardProps {
  month: string;
  metric: TargetMetric;
  results: readonly MonthResult[];
}

export function TeamResultCard({ month, metric, results }: TeamResultCardProps): ReactElement {
  const total = sumTeamResults(results, metric);
  const label = `Team ${METRIC_LABELS[metric].toLowerCase()}`;
  return (
    <HeroCard>
      <TargetMeter isOnHero label={label} metric={metric} month={month} measurement={total} />
      {total.memberCount < results.length && (
        <AppText variant="caption" color="onHeroSecondary">
          Counts only those with a target: {total.memberCount} of {results.length}.
        </AppText>
      )}
    </HeroCard>
  );
}
