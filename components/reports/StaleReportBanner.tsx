import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import type { ReportData } from "@/hooks/reports/use-report-data";
import { useNow } from "@/hooks/use-company-time";
import { formatAge } from "@/utils/formatters";

export function StaleReportBanner({
  report,
}: {
  report: ReportData<unknown>;
}): ReactElement | null {
  const now = useNow();
  if (report.staleSince === null) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={`Offline. Updated ${formatAge(now - report.staleSince)}`}
      action={{ label: "Retry", onPress: report.refresh }}
    />
  );
}
