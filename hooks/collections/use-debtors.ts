import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { usePagedQuery } from "@/hooks/records/use-paged-query";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

export type Debtor = Schemas["Debtor"];
export type DebtorTotals = Schemas["DebtorTotals"];

const ENTITIES = ["clients", "payments"] as const;

/** The clients with a balance due, highest first. */
export function useDebtors(): TeamRecordsResult<Debtor> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["debtors", "list"],
    entities: ENTITIES,
    fetchPage: (cursor) => readData(api.GET("/debtors", { params: { query: { cursor } } })),
  });
}

export function useDebtorTotals(): UseQueryResult<DebtorTotals> {
  const api = useApi();
  return useQuery({
    queryKey: ["debtors", "totals"],
    meta: { entities: ENTITIES },
    queryFn: () => readData(api.GET("/debtors/totals")),
  });
}
