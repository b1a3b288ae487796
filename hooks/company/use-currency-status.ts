import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useCompany, useWorkspace } from "@/hooks/session/use-workspace";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

export function useCurrencyStatus(): UseQueryResult<Schemas["CurrencyStatus"]> {
  const { api } = useWorkspace();
  const { id } = useCompany();
  return useQuery({
    queryKey: ["companies", "currency-status"],
    queryFn: () =>
      readData(api.GET("/companies/{id}/currency-status", { params: { path: { id } } })),
  });
}
