import type { ReactElement } from "react";

import { FieldReportFeed } from "@/components/field-reports/FieldReportFeed";

export default function FieldReportsScreen(): ReactElement {
  return <FieldReportFeed />;
}
