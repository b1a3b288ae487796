import { useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, IconButton, ListRow, ProgressBar, Sheet, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCsvExport } from "@/hooks/files/use-csv-export";
import { useReportScope } from "@/hooks/reports/use-report-scope";
import { useTheme } from "@/hooks/theme/use-theme";
import type { Schemas } from "@/types/entities";
import type { ReportFilters } from "@/utils/report-filters";

interface ExportOption {
  kind: Schemas["ExportKind"];
  title: string;
  subtitle: string;
  icon: IconName;
}

const OPTIONS: readonly ExportOption[] = [
  { kind: "summary", title: "Summary", subtitle: "The figures in the charts", icon: "chart-bar" },
  { kind: "attendance", title: "Attendance", subtitle: "Times and hours", icon: "clock-outline" },
  { kind: "visits", title: "Visits", subtitle: "Outcomes and notes", icon: "storefront-outline" },
  {
    kind: "order-lines",
    title: "Order lines",
    subtitle: "One row per product ordered",
    icon: "cart-outline",
  },
  {
    kind: "expenses",
    title: "Expenses",
    subtitle: "Submitted and approved",
    icon: "receipt-text-outline",
  },
  { kind: "payments", title: "Payments", subtitle: "Collected, not voided", icon: "cash-multiple" },
  {
    kind: "tasks",
    title: "Tasks",
    subtitle: "Due in the period",
    icon: "checkbox-marked-circle-outline",
  },
];

/** Opens the export sheet. A download continues when the sheet is closed. */
export function ExportButton({ filters }: { filters: ReportFilters }): ReactElement {
  const { colors } = useTheme();
  const { query, description } = useReportScope(filters);
  const { exportCsv, isExporting, progress } = useCsvExport();
  const [isOpen, setIsOpen] = useState(false);
  const [lastOption, setLastOption] = useState<ExportOption>();

  function startExport(option: ExportOption): void {
    setLastOption(option);
    const name = `${option.kind}-${query.from}-to-${query.to}`;
    exportCsv({ name, path: `/reports/exports/${option.kind}`, query });
  }

  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        label="Export"
        hasBadge={isExporting}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Export as CSV"
        subtitle={description}
      >
        {isExporting && lastOption ? (
          <View style={styles.progress}>
            <ListRow
              icon={lastOption.icon}
              title={lastOption.title}
              subtitle={
                progress > 0 ? `Downloading, ${Math.round(progress * 100)}%` : "Preparing the file"
              }
              trailing={<ActivityIndicator color={colors.accent} />}
            />
            <ProgressBar progress={progress} label="Export progress" />
            <AppText variant="caption">
              A long period can take a few minutes. You can close this and keep working.
            </AppText>
          </View>
        ) : (
          <View>
            {OPTIONS.map((option) => (
              <ListRow
                key={option.kind}
                icon={option.icon}
                title={option.title}
                subtitle={option.subtitle}
                aria-label={`Export ${option.title.toLowerCase()}`}
                onPress={() => startExport(option)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
