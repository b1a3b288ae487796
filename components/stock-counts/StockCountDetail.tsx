import type { ReactElement } from "react";

import { DistributorRow } from "@/components/distributors/DistributorRow";
import { RecordAuthorRow } from "@/components/sync/RecordAuthorRow";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, DataList, ListRow, RowGroup, StackScreen } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { StockCount } from "@/types/entities";
import { compareText } from "@/utils/compare";
import { getVariance } from "@/utils/stock";
import { describeCount } from "@/utils/stock-count-form";

import { VarianceChip } from "./VarianceChip";

interface StockCountDetailProps {
  count: StockCount;
  onRefresh: () => unknown;
}

/** The products with a variance come first. */
export function StockCountDetail({ count, onRefresh }: StockCountDetailProps): ReactElement {
  const { formatNumber } = useFormatters();
  const products = useRecords("products");
  const distributor = useRecords("clients").recordsById.get(count.clientId);
  const lines = count.lines
    .map((line) => ({
      ...line,
      name: products.recordsById.get(line.productId)?.name ?? "Product",
      variance: getVariance(line),
    }))
    .sort((a, b) => Number(!a.variance) - Number(!b.variance) || compareText(a.name, b.name));
  return (
    <StackScreen title="Stock count" subtitle={describeCount(count.lines)} isScrollable={false}>
      <DataList
        items={products.isLoading ? [] : lines}
        isLoading={products.isLoading}
        getKey={({ productId }) => productId}
        getSectionTitle={({ variance }) => (variance ? "Variances" : "Counted")}
        renderItem={({ name, qty, expectedQty, variance }) => (
          <ListRow
            title={name}
            subtitle={
              expectedQty === null ? "No expected stock" : `Expected ${formatNumber(expectedQty)}`
            }
            trailing={
              <>
                <AppText variant="rowTitle" isNumeric>
                  {formatNumber(qty)}
                </AppText>
                {variance !== 0 && <VarianceChip variance={variance} />}
              </>
            }
          />
        )}
        header={
          <>
            <UnsentChip id={count.id} />
            <RowGroup>
              {distributor && <DistributorRow distributor={distributor} />}
              <RecordAuthorRow label="Counted by" record={count} />
            </RowGroup>
          </>
        }
        onRefresh={onRefresh}
      />
    </StackScreen>
  );
}
