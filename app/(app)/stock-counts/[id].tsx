import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { StockCountDetail } from "@/components/stock-counts/StockCountDetail";
import { useRecord } from "@/hooks/records/use-record";

export default function StockCountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: count, ...readState } = useRecord("stock-counts", id);
  if (!count)
    return <RecordPlaceholder title="Stock count" subject="this stock count" {...readState} />;
  return <StockCountDetail count={count} onRefresh={readState.refresh} />;
}
