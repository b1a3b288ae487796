import { router } from "expo-router";
import type { ReactElement } from "react";

import { DistributorRow } from "@/components/distributors/DistributorRow";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { Banner, ListRow, RowGroup } from "@/components/ui";
import { useVisitStockCounts } from "@/hooks/stock-counts/use-visit-stock-counts";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { describeCount } from "@/utils/stock-count-form";

interface VisitStockCountsProps {
  visitId: string;
  distributor: Client;
  isOwn: boolean;
}

/** The counts of a visit to a distributor, and the link to its stock. */
export function VisitStockCounts({
  visitId,
  distributor,
  isOwn,
}: VisitStockCountsProps): ReactElement {
  const { formatTime } = useFormatters();
  const { records, error, refresh } = useVisitStockCounts(visitId, isOwn);
  return (
    <>
      {error ? (
        <Banner
          tone="warning"
          message="Couldn't load this visit's stock counts."
          action={{ label: "Retry", onPress: () => void refresh() }}
        />
      ) : null}
      <RowGroup>
        {records.map((count) => (
          <ListRow
            key={count.id}
            icon="clipboard-check-outline"
            tone="success"
            title={`Counted at ${formatTime(count.enteredAt)}`}
            subtitle={describeCount(count.lines)}
            onPress={() => router.push(`/stock-counts/${count.id}`)}
          >
            <UnsentChip id={count.id} />
          </ListRow>
        ))}
        <DistributorRow distributor={distributor} title="Stock and deliveries" />
      </RowGroup>
    </>
  );
}
