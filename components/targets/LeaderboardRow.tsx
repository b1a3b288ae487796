import { router } from "expo-router";
import type { ReactElement } from "react";

import { useOwnerName } from "@/hooks/team/use-owner-name";
import type { RankedResult, TargetMetric } from "@/utils/targets";

import { RankBadge } from "./RankBadge";
import { ResultRow } from "./ResultRow";

export function LeaderboardRow({
  result,
  rank,
  metric,
}: RankedResult & { metric: TargetMetric }): ReactElement {
  const { memberId, month } = result;
  return (
    <ResultRow
      title={useOwnerName(result)}
      result={result}
      metric={metric}
      leading={<RankBadge rank={rank} />}
      onPress={() =>
        router.push({ pathname: "/scorecards/[memberId]", params: { memberId, month } })
      }
    />
  );
}
