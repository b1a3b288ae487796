import type { ReactElement } from "react";

import { ListRow, RowGroup } from "@/components/ui";
import { CLIENT_TYPES } from "@/constants/clients";
import { useFindDistributor } from "@/hooks/distributors/use-find-distributor";
import { useRecords } from "@/hooks/records/use-records";
import type { Client } from "@/types/entities";

import { DistributorRow } from "./DistributorRow";

/** A distributor's link to its stock, or an outlet's supplier. */
export function ClientSupply({ client }: { client: Client }): ReactElement | null {
  const supplier = useFindDistributor()(client.distributorId);
  const supplierInScope = useRecords("clients").recordsById.get(client.distributorId ?? "");
  const isDistributor = client.type === "distributor";
  if (!isDistributor && !supplier) return null;
  const { icon, tone } = CLIENT_TYPES.distributor;
  const title = `Supplied by ${supplier?.name}`;
  return (
    <RowGroup>
      {isDistributor && <DistributorRow distributor={client} title="Stock and deliveries" />}
      {supplierInScope && <DistributorRow distributor={supplierInScope} title={title} />}
      {supplier && !supplierInScope && <ListRow icon={icon} tone={tone} title={title} />}
    </RowGroup>
  );
}
