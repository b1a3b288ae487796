import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, HeroCard, Icon } from "@/components/ui";
import { IMPORT_KINDS, type ImportKind } from "@/constants/import-kinds";
import { spacing } from "@/constants/theme";
import type { ImportDraft } from "@/hooks/import/use-import";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import { countWrittenRows } from "@/utils/import-mapping";

interface ReportSummaryProps {
  kind: ImportKind;
  draft: ImportDraft;
}

export function ReportSummary({ kind, draft }: ReportSummaryProps): ReactElement {
  const { formatNumber, formatQuantity } = useFormatters();
  const { isStacked } = useLayout();
  const { report, document, step } = draft;
  const writtenCount = countWrittenRows(report);
  const quantity = formatQuantity(writtenCount, IMPORT_KINDS[kind].noun);
  const previewTitle = writtenCount > 0 ? `${quantity} to import` : "Nothing to import";
  const counts = {
    New: report.newCount,
    Changed: report.changedCount,
    Unchanged: report.unchangedCount,
    Refused: report.refusals.length,
  };
  const hasTwoColumns = isStacked || Object.values(counts).some((count) => count >= 1000);
  return (
    <HeroCard>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label" color="onHeroSecondary" numberOfLines={2}>
            {document.name}
          </AppText>
          <AppText role="heading" variant="section" color="onHero">
            {step === "result" ? `${quantity} imported` : previewTitle}
          </AppText>
        </View>
        {step === "result" && <Icon name="check-circle" size={36} color="onHeroAccent" />}
      </View>
      <View style={styles.counts}>
        {Object.entries(counts).map(([label, count]) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${formatNumber(count)}`}
            style={hasTwoColumns && styles.halfWidth}
          >
            <AppText variant="title" color={count > 0 ? "onHero" : "onHeroSecondary"} isNumeric>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="onHeroSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1, gap: 2 },
  halfWidth: { minWidth: "45%" },
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.md,
  },
});
