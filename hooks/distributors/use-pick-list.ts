import { useCsvExport } from "@/hooks/files/use-csv-export";
import { useSharePdf } from "@/hooks/files/use-share-pdf";
import { useRecords } from "@/hooks/records/use-records";
import { useCompany } from "@/hooks/session/use-workspace";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Client, Order } from "@/types/entities";
import { renderPickList } from "@/utils/pick-list-document";

interface PickList {
  shareAsPdf(): void;
  shareAsCsv(): void;
  isSharing: boolean;
}

/** The phone creates the PDF from `orders`, so it works offline. The server writes the CSV. */
export function usePickList(distributor: Client, orders: readonly Order[]): PickList {
  const { sharePdf, isSharing } = useSharePdf();
  const { exportCsv, isExporting } = useCsvExport();
  const options = {
    orders,
    distributorName: distributor.name,
    companyName: useCompany().name,
    date: useToday(),
    clientsById: useRecords("clients").recordsById,
    productsById: useRecords("products").recordsById,
    formatters: useFormatters(),
  };
  const name = `Pick list ${options.date} ${distributor.name}`;
  return {
    shareAsPdf: () => sharePdf({ name, body: renderPickList(options) }),
    shareAsCsv: () => exportCsv({ name, path: `/distributors/${distributor.id}/pick-list` }),
    isSharing: isSharing || isExporting,
  };
}
