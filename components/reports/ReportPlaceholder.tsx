import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card, EmptyState, FailureState, Skeleton, TileRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { ReportData } from "@/hooks/reports/use-report-data";
import { useSetupAction } from "@/hooks/setup/use-setup-action";
import { describeError } from "@/services/api/error-messages";
import type { ReportFilters } from "@/utils/report-filters";

interface ReportPlaceholderProps {
  report: ReportData<unknown>;
  filters: ReportFilters;
  onChange: (filters: ReportFilters) => void;
}

/** Stands in for the figures while they load, when they cannot, and when there are none. */
export function ReportPlaceholder({
  report,
  filters,
  onChange,
}: ReportPlaceholderProps): ReactElement {
  const setupAction = useSetupAction();

  if (report.error) {
    return (
      <FailureState
        title="Couldn't load the report"
        message={describeError(report.error)}
        onRetry={report.refresh}
      />
    );
  }
  if (report.isLoading) return <ReportSkeleton />;
  if (filters.memberId || filters.territoryId) {
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="No matches"
        message={`Nothing was recorded for this ${filters.memberId ? "rep" : "territory"} with these filters.`}
        action={{
          label: "Clear filters",
          onPress: () => onChange({ ...filters, memberId: undefined, territoryId: undefined }),
        }}
      />
    );
  }
  const showYear = { label: "Show this year", onPress: () => onChange({ period: "thisYear" }) };
  const yearAction = filters.period === "thisYear" ? undefined : showYear;
  return (
    <EmptyState
      icon="chart-bar"
      title="No activity in this period"
      message="Your team's visits, orders, hours, expenses and tasks are charted here."
      action={setupAction ?? yearAction}
      secondaryAction={setupAction && yearAction}
    />
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.skeleton}>
      <TileRow>
        {[0, 1].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton width="55%" height={12} />
            <Skeleton width="75%" height={24} />
            <Skeleton width="90%" height={12} />
          </Card>
        ))}
      </TileRow>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Skeleton width="45%" height={16} />
          <Skeleton height={136} borderRadius={spacing.md} />
          <Skeleton width="60%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md }, tile: { flex: 1 } });
