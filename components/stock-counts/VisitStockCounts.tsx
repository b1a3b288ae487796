import { router } from "expo-router";
import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { ListRow } from "@/components/ui";
import { VisitRecords, type VisitSectionProps } from "@/components/visits/detail/VisitRecords";
import { useVisitStockCounts } from "@/hooks/stock-counts/use-visit-stock-counts";
import { useFormatters } from "@/hooks/use-company-time";
import { describeCount } from "@/utils/stock-count-form";

export function VisitStockCounts({ visitId, source }: VisitSectionProps): ReactElement {
  const { formatTime } = useFormatters();
  const counts = useVisitStockCounts(source, visitId);
  return (
    <VisitRecords
      list={counts}
      name="stock counts"
      renderRow={(count) => (
        <ListRow
          icon="clipboard-check-outline"
          tone="success"
          title={`Counted at ${formatTime(count.enteredAt)}`}
          subtitle={describeCount(count.lines)}
          onPress={() => router.push(`/stock-counts/${count.id}`)}
        >
          <UnsentChip id={count.id} />
        </ListRow>
      )}
    />
  );
}
