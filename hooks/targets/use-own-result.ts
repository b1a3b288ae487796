import { useMemo } from "react";

import { useRecords } from "@/hooks/records/use-records";
import { useToday } from "@/hooks/use-company-time";
import type { MonthResult } from "@/types/entities";
import { getMonthStart } from "@/utils/periods";
import { calculateOwnResult } from "@/utils/targets";

/** This month's progress, from the phone's store. Null while loading and without a target. */
export function useOwnResult(): MonthResult | null {
  const month = getMonthStart(useToday());
  const target = useRecords("targets").records.find((it) => it.month === month);
  const orders = useRecords("orders");
  const visits = useRecords("visits");
  const isLoading = orders.isLoading || visits.isLoading;
  return useMemo(
    () =>
      target && !isLoading ? calculateOwnResult(target, orders.records, visits.records) : null,
    [target, isLoading, orders.records, visits.records],
  );
}
