import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  ListRow,
  ProgressBar,
  RowGroup,
  SectionHeader,
  SkeletonRows,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useRanking } from "@/hooks/reports/use-report-data";
import { useFormatters } from "@/hooks/use-company-time";
import type { ReportFilters } from "@/utils/report-filters";
import { formatFigureValue } from "@/utils/report-text";

import { ReportErrorBanner } from "./ReportErrorBanner";

const SUBJECTS = {
  products: {
    title: "Top products",
    definition: "By order value in all channels, before tax",
    noun: "unit",
    idParam: "productId",
  },
  clients: {
    title: "Top clients",
    definition: "By order value, with tax",
    noun: "order",
    idParam: "clientId",
  },
} as const;

interface RankingSectionProps {
  subject: keyof typeof SUBJECTS;
  filters: ReportFilters;
}

/** Each row opens the orders behind it. */
export function RankingSection({ subject, filters }: RankingSectionProps): ReactElement {
  const { title, definition, noun, idParam } = SUBJECTS[subject];
  const formatters = useFormatters();
  const report = useRanking(subject, filters);
  const { data, isLoading } = report;
  const items = data?.items ?? [];
  const maxValue = Number(items[0]?.value) || 1;
  return (
    <>
      <View>
        <SectionHeader title={title} />
        <AppText variant="caption">{definition}</AppText>
      </View>
      {isLoading && <SkeletonRows rowCount={3} />}
      <ReportErrorBanner report={report} />
      {items.length > 0 && (
        <RowGroup>
          {items.map(({ id, name, value, count }) => (
            <ListRow
              key={id}
              title={name}
              trailing={
                <View style={styles.amounts}>
                  <AppText variant="rowTitle" isNumeric>
                    {formatFigureValue("money", value, formatters)}
                  </AppText>
                  <AppText variant="caption">{formatters.formatQuantity(count, noun)}</AppText>
                </View>
              }
              onPress={() =>
                router.push({
                  pathname: "/reports/ranked-orders",
                  params: { ...filters, [idParam]: id, name },
                })
              }
            >
              <View aria-hidden style={styles.bar}>
                <ProgressBar progress={Number(value) / maxValue} label={name} />
              </View>
            </ListRow>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { minWidth: 72, alignItems: "flex-end" },
  bar: { marginTop: spacing.xs },
});
