import { useSharePdf } from "@/hooks/files/use-share-pdf";
import { useRecords } from "@/hooks/records/use-records";
import { useCompany } from "@/hooks/session/use-workspace";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { renderOrderDocument } from "@/utils/order-document";

/** Creates the order's PDF from the phone's own data, so it needs no connection. */
export function useShareOrder(order: Order): { shareOrder(): void; isSharing: boolean } {
  const { sharePdf, isSharing } = useSharePdf();
  const companyName = useCompany().name;
  const memberName = useOwnerName(order);
  const client = useRecords("clients").recordsById.get(order.clientId);
  const formatters = useFormatters();
  return {
    isSharing,
    shareOrder: () =>
      sharePdf({
        name: `Order ${order.number ?? order.date} ${order.clientName}`,
        body: renderOrderDocument({ order, companyName, memberName, client, formatters }),
      }),
  };
}
