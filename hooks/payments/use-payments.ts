import { type RecordSource, useRecordList } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { Payment } from "@/types/entities";
import { matchesPaymentFilters, type PaymentFilters } from "@/utils/payments";
import { compareNewestFirst } from "@/utils/team-filters";

/** Newest first, including voided payments. */
export function usePayments(
  source: RecordSource,
  filters: PaymentFilters,
): TeamRecordsResult<Payment> {
  const api = useApi();
  return useRecordList(source, {
    entity: "payments",
    filters,
    fetchPage: (cursor) =>
      readData(api.GET("/payments", { params: { query: { ...filters, cursor } } })),
    matches: (payment) => matchesPaymentFilters(payment, filters),
    compare: compareNewestFirst,
  });
}
