import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { CreditLimitWarning } from "@/components/balances/CreditLimitWarning";
import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import { UnsentChip } from "@/components/sync/UnsentChip";
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  IconButton,
  SectionHeader,
  StackScreen,
  StatusChip,
} from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useOrderReview } from "@/hooks/orders/use-order-review";
import { useShareOrder } from "@/hooks/orders/use-share-order";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useIsCorrectable, useRefusal } from "@/hooks/sync/use-refusal";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { isDeliverable } from "@/utils/order-channel";
import { getDisplayStatus, getOrderTitle } from "@/utils/orders";

import { CancelOrdersSheet } from "./CancelOrdersSheet";
import { DeliverOrdersSheet } from "./DeliverOrdersSheet";
import { OrderFacts } from "./OrderFacts";
import { OrderLinesCard } from "./OrderLinesCard";

interface OrderDetailProps {
  order: Order;
  onRefresh: () => unknown;
}

export function OrderDetail({ order, onRefresh }: OrderDetailProps): ReactElement {
  const isManager = MANAGER_ROLES.includes(useCurrentMember().role);
  const { formatMoney } = useFormatters();
  const refusal = useRefusal(order.id);
  const isCorrectable = useIsCorrectable(order.id);
  const reviewOrders = useOrderReview();
  const { shareOrder, isSharing } = useShareOrder(order);
  const [ordersToCancel, setOrdersToCancel] = useState<readonly Order[]>([]);
  const [ordersToDeliver, setOrdersToDeliver] = useState<readonly Order[]>([]);
  const { label, tone } = getDisplayStatus(order);
  const isEditable = order.status === "draft" || isCorrectable;
  const isDecidable = isManager && order.status === "submitted" && !isEditable;
  const cancelButton = (
    <Button label="Cancel order" variant="secondary" onPress={() => setOrdersToCancel([order])} />
  );

  function renderFooter(): ReactElement {
    if (isEditable) {
      return (
        <Button
          label={refusal ? "Correct order" : "Edit draft"}
          onPress={() => router.replace(`/orders/${order.id}/edit`)}
        />
      );
    }
    if (isDecidable) {
      return (
        <ButtonRow>
          {cancelButton}
          <Button
            label="Confirm"
            onPress={() => void reviewOrders([order], { status: "confirmed" })}
          />
        </ButtonRow>
      );
    }
    if (isDeliverable(order)) {
      return (
        <Button
          label="Mark delivered"
          icon="truck-check-outline"
          onPress={() => setOrdersToDeliver([order])}
        />
      );
    }
    return (
      <Button
        label="Share as PDF"
        icon="share-variant-outline"
        isLoading={isSharing}
        onPress={shareOrder}
      />
    );
  }

  return (
    <StackScreen
      title={getOrderTitle(order)}
      subtitle={formatMoney(order.total)}
      status={<StatusChip label={label} tone={tone} />}
      actions={
        (isDecidable || isDeliverable(order)) && (
          <IconButton
            icon="share-variant-outline"
            label="Share as PDF"
            isDisabled={isSharing}
            onPress={shareOrder}
          />
        )
      }
      footer={renderFooter()}
      onRefresh={onRefresh}
    >
      <OfflineRecordBanner ownerId={order.memberId} />
      {refusal ? <Banner tone="danger" message={refusal} /> : <UnsentChip id={order.id} />}
      {order.cancelReason && <Banner tone="danger" message={`Reason: ${order.cancelReason}`} />}
      {order.status === "submitted" && (
        <CreditLimitWarning clientId={order.clientId} orderTotal={order.total} />
      )}
      <OrderFacts order={order} />
      <SectionHeader title={formatCount(order.lines.length, "product")} />
      <OrderLinesCard order={order} />
      {order.note !== "" && (
        <Card>
          <AppText variant="rowTitle">Note</AppText>
          <AppText selectable>{order.note}</AppText>
        </Card>
      )}
      {isManager && order.status === "confirmed" && cancelButton}
      <CancelOrdersSheet orders={ordersToCancel} onClose={() => setOrdersToCancel([])} />
      <DeliverOrdersSheet orders={ordersToDeliver} onClose={() => setOrdersToDeliver([])} />
    </StackScreen>
  );
}
