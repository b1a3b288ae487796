import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ApprovalCard, type ApprovalControls } from "@/components/approvals/ApprovalCard";
import { CreditLimitWarning } from "@/components/balances/CreditLimitWarning";
import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { ListRow, StatusChip, TintedIcon } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { formatCount } from "@/utils/formatters";
import { getOrderTitle } from "@/utils/orders";

interface OrderApprovalCardProps {
  order: Order;
  controls: ApprovalControls;
}

export function OrderApprovalCard({ order, controls }: OrderApprovalCardProps): ReactElement {
  const { formatDateTime, formatMoney, formatPercent } = useFormatters();
  const memberName = useOwnerName(order);
  const { lines } = order;
  const differenceCount = lines.filter(({ catalogEntry }) => catalogEntry).length;
  const maxDiscountPct = Math.max(0, ...lines.map(({ discountPct }) => Number(discountPct)));
  const details = [
    order.number !== null && `#${order.number}`,
    formatCount(lines.length, "product"),
    maxDiscountPct > 0 && `up to ${formatPercent(String(maxDiscountPct))} off`,
    order.note && "has a note",
  ];
  return (
    <ApprovalCard
      controls={controls}
      subject={`${getOrderTitle(order)} for ${order.clientName}`}
      memberName={memberName}
      caption={formatDateTime(order.orderedAt)}
      amount={formatMoney(order.total)}
    >
      <View style={styles.row}>
        <ListRow
          leading={<TintedIcon name="cart-outline" size={sizes.touchTarget} />}
          title={order.clientName}
          subtitle={joinCaption(details)}
          onPress={() => router.push(`/orders/${order.id}`)}
        >
          <LateArrivalNote enteredAt={order.orderedAt} receivedAt={order.submitReceivedAt} />
          {differenceCount > 0 && (
            <StatusChip
              tone="warning"
              icon="alert-outline"
              label={`${formatCount(differenceCount, "line differs", "lines differ")} from the catalog`}
            />
          )}
        </ListRow>
      </View>
      <CreditLimitWarning clientId={order.clientId} orderTotal={order.total} />
    </ApprovalCard>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md },
});
