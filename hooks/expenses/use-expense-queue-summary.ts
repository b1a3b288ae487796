import { useQuery } from "@tanstack/react-query";

import { useTeamExpenses } from "@/hooks/expenses/use-team-expenses";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";
import { sumAmounts } from "@/utils/expenses";

/** The expenses that wait for the member. A fully loaded list also reflects unsent decisions. */
export function useExpenseQueueSummary(): Schemas["ExpenseQueueSummary"] {
  const api = useApi();
  const { records, hasMore } = useTeamExpenses({ decidable: true });
  const { data: serverSummary } = useQuery({
    queryKey: ["expenses", "queue-summary"],
    queryFn: () => readData(api.GET("/expenses/queue-summary")),
    enabled: hasMore,
  });
  if (hasMore && serverSummary) return serverSummary;
  return { count: records.length, total: sumAmounts(records) };
}
