import { useRecords } from "@/hooks/records/use-records";
import { type Balance, calculateBalance } from "@/utils/balance";

/**
 * Null while loading, and when the client is not on this phone.
 * `excludedPaymentId` names a payment that is being corrected.
 */
export function useBalance(clientId: string, excludedPaymentId?: string): Balance | null {
  const client = useRecords("clients").recordsById.get(clientId);
  const payments = useRecords("payments");
  if (!client || payments.isLoading) return null;
  const ownPayments = payments.records.filter(({ id }) => id !== excludedPaymentId);
  return calculateBalance(client, ownPayments);
}
