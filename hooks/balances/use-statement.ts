import { usePayments } from "@/hooks/payments/use-payments";
import { usePagedQuery } from "@/hooks/records/use-paged-query";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import { mergeStatement, type StatementEntry } from "@/utils/statement";

/** The server's statement. Without a connection, `records` still has the member's own payments. */
export function useStatement(clientId: string): TeamRecordsResult<StatementEntry> {
  const api = useApi();
  const ownPayments = usePayments("phone", { clientId }).records;
  const list = usePagedQuery({
    queryKey: ["statement", clientId],
    entities: ["clients", "payments"],
    fetchPage: (cursor) =>
      readData(
        api.GET("/clients/{id}/statement", {
          params: { path: { id: clientId }, query: { cursor } },
        }),
      ),
  });
  if (list.isLoading) return list;
  return { ...list, records: mergeStatement(list.records, ownPayments, list.hasMore) };
}
