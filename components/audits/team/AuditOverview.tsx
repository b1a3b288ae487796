import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { StaleReportBanner } from "@/components/reports/StaleReportBanner";
import {
  AppText,
  DataList,
  ListRow,
  ProgressBar,
  RowGroup,
  SectionHeader,
  TextButton,
} from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useAuditOverview } from "@/hooks/audits/use-audits";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { Schemas } from "@/types/entities";
import { calculatePercentage, describeShareOfShelf, formatScore } from "@/utils/audits";

import { AuditScoreCard } from "../AuditScoreCard";
import { AvailabilityChip } from "../AvailabilityChip";
import type { AuditViewProps } from "./AuditList";

const COLLAPSED_PRODUCT_COUNT = 4;

function OutOfStockProducts({
  products,
}: {
  products: Schemas["OutOfStockProduct"][];
}): ReactElement {
  const { formatNumber, formatQuantity } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownProducts = isExpanded ? products : products.slice(0, COLLAPSED_PRODUCT_COUNT);
  return (
    <RowGroup>
      {products.length === 0 && (
        <ListRow icon="check" tone="success" title="Everything was in stock" />
      )}
      {shownProducts.map(({ productId, name, outOfStockCount, auditCount }) => (
        <ListRow
          key={productId}
          title={name}
          subtitle={`Out in ${formatNumber(outOfStockCount)} of ${formatQuantity(auditCount, "audit")}`}
          trailing={
            <AppText variant="rowTitle" align="right" isNumeric style={styles.percentage}>
              {formatScore(calculatePercentage(outOfStockCount, auditCount))}
            </AppText>
          }
        >
          <View aria-hidden style={styles.bar}>
            <ProgressBar progress={outOfStockCount / auditCount} label={name} />
          </View>
        </ListRow>
      ))}
      {shownProducts.length < products.length && (
        <TextButton label="Show more products" onPress={() => setIsExpanded(true)} />
      )}
    </RowGroup>
  );
}

export function AuditOverview({ filters, empty }: AuditViewProps): ReactElement {
  const { formatDate, formatQuantity } = useFormatters();
  const report = useAuditOverview(filters);
  const overview = report.data?.auditCount ? report.data : undefined;
  const header = (
    <View style={styles.header}>
      <StaleReportBanner report={report} />
      {overview && (
        <>
          <AuditScoreCard
            scores={overview}
            availabilityCaption={`Across ${formatQuantity(overview.auditCount, "audit")}`}
            shareCaption={`At ${formatQuantity(overview.outletCount, "outlet")}`}
          />
          <SectionHeader title="Most often out of stock" />
          <OutOfStockProducts products={overview.outOfStockProducts} />
          {overview.weakestOutlets.length > 0 && (
            <View>
              <SectionHeader title="Weakest outlets" />
              <AppText variant="caption">By the latest audit of each</AppText>
            </View>
          )}
        </>
      )}
    </View>
  );
  return (
    <DataList
      items={overview?.weakestOutlets ?? []}
      getKey={({ id }) => id}
      renderItem={({ id, clientName, date, availabilityPct, shareOfShelfPct }) => (
        <ListRow
          title={clientName}
          subtitle={`${formatDate(date, "short")} · ${describeShareOfShelf(shareOfShelfPct)}`}
          trailing={<AvailabilityChip availabilityPct={availabilityPct} />}
          onPress={() => router.push(`/audits/${id}`)}
        />
      )}
      header={header}
      scrollResetKey={JSON.stringify(filters)}
      isLoading={report.isLoading}
      errorTitle="Couldn't load the audit overview"
      errorMessage={report.error ? describeError(report.error) : null}
      onRefresh={report.refresh}
      empty={overview ? undefined : empty}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  percentage: { minWidth: 44 },
  bar: { marginTop: spacing.xs },
});
