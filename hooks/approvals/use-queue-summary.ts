import { useQuery } from "@tanstack/react-query";

import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";
import { sumMoney } from "@/utils/money";

/**
 * Counts and sums a queue, or returns null while it loads. A fully loaded `queue` is counted on the
 * phone, which includes unsent decisions. A longer one is counted by the server.
 */
export function useQueueSummary<Item>(
  entity: "expenses" | "orders",
  queue: TeamRecordsResult<Item>,
  getAmount: (item: Item) => string,
): Schemas["QueueSummary"] | null {
  const api = useApi();
  const { records, hasMore, isLoading } = queue;
  const { data: serverSummary } = useQuery({
    queryKey: [entity, "queue-summary"],
    queryFn: () => readData(api.GET(`/${entity}/queue-summary`)),
    enabled: hasMore,
  });
  if (isLoading) return null;
  if (hasMore && serverSummary) return serverSummary;
  return { count: records.length, total: sumMoney(records.map(getAmount)) };
}
