import type { ReactElement } from "react";

import { FieldReportForm } from "@/components/field-reports/FieldReportForm";

export default function NewFieldReportScreen(): ReactElement {
  return <FieldReportForm />;
}
