import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DistributorScreen } from "@/components/distributors/DistributorScreen";
import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { useRecord } from "@/hooks/records/use-record";

export default function DistributorDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: client, ...readState } = useRecord("clients", id);
  if (!client)
    return <RecordPlaceholder title="Distributor" subject="this distributor" {...readState} />;
  if (client.type !== "distributor") return <Redirect href={`/clients/${id}`} />;
  return <DistributorScreen distributor={client} />;
}
