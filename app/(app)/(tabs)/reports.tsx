import type { ReactElement } from "react";

import { Reports } from "@/components/reports/Reports";

export default function ReportsScreen(): ReactElement {
  return <Reports />;
}
