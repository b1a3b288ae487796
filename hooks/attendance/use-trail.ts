import { useQuery } from "@tanstack/react-query";

import type { ReadState } from "@/hooks/records/use-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Schemas } from "@/types/entities";

export type Trail = Schemas["Trail"];

/** A member's route on a company `date`. Nothing is fetched while `memberId` is null. */
export function useTrail(
  memberId: string | null,
  date: string,
): ReadState & { trail: Trail | undefined; fetchedAt: number } {
  const api = useApi();
  const {
    data,
    dataUpdatedAt: fetchedAt,
    isLoading,
    error,
    refetch,
  } = useQuery({
    queryKey: ["trails", memberId, date],
    queryFn: () =>
      readData(api.GET("/trails", { params: { query: { memberId: memberId ?? "", date } } })),
    enabled: memberId !== null,
    meta: { entities: ["attendance"] },
  });
  return { trail: data, fetchedAt, isLoading, error: data ? null : error, refresh: refetch };
}
