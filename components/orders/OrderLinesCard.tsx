import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, ListRow, RowGroup, StatusChip } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order, OrderLine } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { describeCatalogDifferences, describeTax } from "@/utils/orders";

import { OrderTotalRows } from "./OrderTotalRows";

function LineRow({ line }: { line: OrderLine }): ReactElement {
  const formatters = useFormatters();
  const { formatMoney, formatNumber, formatPercent } = formatters;
  const details = [
    `${formatNumber(line.qty)} × ${formatMoney(line.unitPrice)}`,
    Number(line.discountPct) > 0 && `${formatPercent(line.discountPct)} off`,
    describeTax(line.taxPct, formatters),
  ];
  return (
    <ListRow
      title={line.name}
      subtitle={joinCaption(details)}
      trailing={
        <AppText variant="rowTitle" isNumeric>
          {formatMoney(line.lineTotal)}
        </AppText>
      }
    >
      {describeCatalogDifferences(line, formatters).map((label) => (
        <StatusChip key={label} label={label} tone="warning" icon="alert-outline" />
      ))}
    </ListRow>
  );
}

export function OrderLinesCard({ order }: { order: Order }): ReactElement {
  return (
    <RowGroup>
      {order.lines.map((line) => (
        <LineRow key={line.productId} line={line} />
      ))}
      <View style={{ paddingVertical: spacing.md }}>
        <OrderTotalRows totals={order} />
      </View>
    </RowGroup>
  );
}
