import type { ReactElement } from "react";

import { DataAgeBanner } from "@/components/ui";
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
  return <DataAgeBanner age={formatAge(now - report.staleSince)} onRetry={report.refresh} />;
}
