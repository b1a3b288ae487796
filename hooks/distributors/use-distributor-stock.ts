import { useFindDistributor } from "@/hooks/distributors/use-find-distributor";
import { useRecords } from "@/hooks/records/use-records";
import { deriveStock, type StockLevels } from "@/utils/stock";

interface DistributorStock {
  /** Undefined when the distributor is not on this phone. */
  name: string | undefined;
  levels: StockLevels;
  isLoading: boolean;
}

/** The last known stock, from the phone's store, with the member's unsent records applied. */
export function useDistributorStock(distributorId: string | null): DistributorStock {
  const distributor = useFindDistributor()(distributorId);
  const counts = useRecords("stock-counts");
  const orders = useRecords("orders");
  return {
    name: distributor?.name,
    levels: distributor ? deriveStock(distributor, counts.records, orders.records) : new Map(),
    isLoading: counts.isLoading || orders.isLoading,
  };
}
