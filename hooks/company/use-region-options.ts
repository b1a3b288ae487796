import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import { toRegionOptions, type RegionOptions } from "@/utils/regions";

/** The currencies and timezones that the server accepts, as picker options. */
export function useRegionOptions(): UseQueryResult<RegionOptions> {
  const api = useApi();
  return useQuery({
    queryKey: ["regions"],
    queryFn: () => readData(api.GET("/regions")),
    select: toRegionOptions,
    staleTime: Infinity,
    networkMode: "always",
    retry: false,
  });
}
