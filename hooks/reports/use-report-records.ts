import { useIsFocused } from "expo-router";

import { usePagedQuery } from "@/hooks/records/use-paged-query";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { REPORTS_KEY } from "@/hooks/reports/use-report-data";
import type { ReportQuery } from "@/hooks/reports/use-report-scope";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { EntityRecord, RecordSet, Schemas } from "@/types/entities";

const ENTITIES = [
  "visits",
  "orders",
  "payments",
  "audits",
  "attendance",
  "expenses",
  "tasks",
] as const;

export type ReportRecord = {
  [E in (typeof ENTITIES)[number]]: { entity: E; record: EntityRecord<E> };
}[(typeof ENTITIES)[number]];

export type ReportRecordQuery = ReportQuery & {
  productId?: string;
  clientId?: string;
  channel?: Schemas["OrderChannel"];
};

function listRecords(recordSet: RecordSet): ReportRecord[] {
  return ENTITIES.flatMap((entity) =>
    (recordSet[entity] ?? []).map((record) => ({ entity, record }) as ReportRecord),
  );
}

/** The records that a figure counts, newest first. Like the figure, it has no unsent changes. */
export function useReportRecords(
  kind: Schemas["RecordKind"],
  query: ReportRecordQuery,
): TeamRecordsResult<ReportRecord> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [REPORTS_KEY, "records", kind, query],
    async fetchPage(cursor) {
      const params = { path: { kind }, query: { ...query, cursor } };
      const page = await readData(api.GET("/reports/records/{kind}", { params }));
      return { items: listRecords(page.records), nextCursor: page.nextCursor };
    },
    isEnabled: useIsFocused(),
  });
}
