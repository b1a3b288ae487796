import { useRecords } from "@/hooks/records/use-records";
import type { Supplier } from "@/types/entities";

/** Returns a lookup of a distributor's name and stock, also for one outside the member's scope. */
export function useFindDistributor(): (id: string | null) => Supplier | undefined {
  const clients = useRecords("clients").recordsById;
  const suppliers = useRecords("suppliers").recordsById;
  return (id) => {
    if (!id) return undefined;
    const client = clients.get(id);
    if (!client) return suppliers.get(id);
    return { id, revision: client.revision, name: client.name, stock: client.summary?.stock ?? [] };
  };
}
