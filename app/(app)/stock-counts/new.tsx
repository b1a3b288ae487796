import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { StockCountForm } from "@/components/stock-counts/StockCountForm";
import { useDistributorStock } from "@/hooks/distributors/use-distributor-stock";
import { useRecord } from "@/hooks/records/use-record";

export default function NewStockCountScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  return visitId ? <NewStockCountForm visitId={visitId} /> : <Redirect href="/" />;
}

function NewStockCountForm({ visitId }: { visitId: string }): ReactElement {
  const { record: visit, ...readState } = useRecord("visits", visitId);
  const { levels, isLoading } = useDistributorStock(visit?.clientId ?? null);
  if (!visit || isLoading)
    return <RecordPlaceholder title="Stock count" subject="this visit" {...readState} />;
  return <StockCountForm visit={visit} levels={levels} />;
}
