import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { ClientField } from "@/components/clients/ClientField";
import { useRecords } from "@/hooks/records/use-records";
import type { Client } from "@/types/entities";
import type { ClientFields, ClientFormValues } from "@/utils/client-form";

interface DistributorFieldProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
  /** The edited client, which cannot supply itself. */
  clientId: string | undefined;
}

/** An empty field is hidden for a distributor, and while there is none to choose. */
export function DistributorField({
  control,
  clientId,
}: DistributorFieldProps): ReactElement | null {
  const [type, distributorId] = useWatch({ control, name: ["type", "distributorId"] });
  const { records: clients } = useRecords("clients");
  const isSupplier = (it: Client): boolean => it.type === "distributor" && it.id !== clientId;
  if (!distributorId && (type === "distributor" || !clients.some(isSupplier))) return null;
  return (
    <ClientField
      control={control}
      name="distributorId"
      label="Supplying distributor"
      placeholder="None, buys direct"
      hint="Its orders are delivered from this distributor's stock."
      isIncluded={isSupplier}
      isClearable
    />
  );
}
