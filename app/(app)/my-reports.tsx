import type { ReactElement } from "react";

import { MyReports } from "@/components/field-reports/MyReports";

export default function MyReportsScreen(): ReactElement {
  return <MyReports />;
}
