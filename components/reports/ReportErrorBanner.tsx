import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import type { ReportData } from "@/hooks/reports/use-report-data";
import { describeError } from "@/services/api/error-messages";

/** The failure of one section, on a screen whose other sections may have loaded. */
export function ReportErrorBanner({
  report: { error, refresh },
}: {
  report: ReportData<unknown>;
}): ReactElement | null {
  if (!error) return null;
  const retryAction = { label: "Retry", onPress: refresh };
  return <Banner tone="danger" message={describeError(error)} action={retryAction} />;
}
