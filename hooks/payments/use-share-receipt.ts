import { useSharePdf } from "@/hooks/files/use-share-pdf";
import { useRecords } from "@/hooks/records/use-records";
import { useCompany } from "@/hooks/session/use-workspace";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";
import { getReceiptNumber } from "@/utils/payments";
import { renderReceiptDocument } from "@/utils/receipt-document";

/** Creates the receipt from the phone's own data, so it needs no connection. */
export function useShareReceipt(payment: Payment): { shareReceipt(): void; isSharing: boolean } {
  const { sharePdf, isSharing } = useSharePdf();
  const formatters = useFormatters();
  const parties = {
    companyName: useCompany().name,
    memberName: useOwnerName(payment),
    client: useRecords("clients").recordsById.get(payment.clientId),
  };
  return {
    isSharing,
    shareReceipt: () =>
      sharePdf({
        name: `Receipt ${getReceiptNumber(payment)} ${payment.clientName}`,
        body: renderReceiptDocument(payment, parties, formatters),
      }),
  };
}
