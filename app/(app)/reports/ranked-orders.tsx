import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportRecordList } from "@/components/reports/ReportRecordList";
import { StackScreen } from "@/components/ui";
import { useReportScope } from "@/hooks/reports/use-report-scope";
import { reportFiltersSchema } from "@/utils/report-filters";

/** The orders behind one of the top products or clients. */
export default function RankedOrdersScreen(): ReactElement {
  const { name, productId, clientId, ...params } = useLocalSearchParams<{
    name?: string;
    productId?: string;
    clientId?: string;
  }>();
  const { query, description } = useReportScope(reportFiltersSchema.parse(params));
  return (
    <StackScreen title={name ?? "Orders"} subtitle={description} isScrollable={false}>
      <ReportRecordList kind="orders" query={{ ...query, productId, clientId }} />
    </StackScreen>
  );
}
