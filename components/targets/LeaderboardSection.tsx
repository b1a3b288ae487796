import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ReportErrorBanner } from "@/components/reports/ReportErrorBanner";
import { AppText, RowGroup, SectionHeader, SkeletonRows } from "@/components/ui";
import { useLeaderboard } from "@/hooks/targets/use-target-results";
import { useToday } from "@/hooks/use-company-time";
import { getMonthStart } from "@/utils/periods";
import { rankResults } from "@/utils/targets";

import { LeaderboardRow } from "./LeaderboardRow";

const ROW_COUNT = 3;

/** The top of this month's leaderboard, on Reports. The report's filters do not apply. */
export function LeaderboardSection(): ReactElement | null {
  const report = useLeaderboard(getMonthStart(useToday()));
  const { data, isLoading } = report;
  if (data?.items.length === 0) return null;
  const items = rankResults(data?.items ?? [], "orderValue").slice(0, ROW_COUNT);
  return (
    <>
      <View>
        <SectionHeader
          title="Leaderboard"
          action={{ label: "See all", onPress: () => router.push("/leaderboard") }}
        />
        <AppText variant="caption">The whole team this month, by order value</AppText>
      </View>
      {isLoading && <SkeletonRows rowCount={ROW_COUNT} />}
      <ReportErrorBanner report={report} />
      {data && (
        <RowGroup>
          {items.map((item) => (
            <LeaderboardRow key={item.result.memberId} {...item} metric="orderValue" />
          ))}
        </RowGroup>
      )}
    </>
  );
}
