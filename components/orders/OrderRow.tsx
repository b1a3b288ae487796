import { router } from "expo-router";
import type { ReactElement } from "react";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow, StatusChip } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import type { Order } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { formatCount } from "@/utils/formatters";
import { getDisplayStatus, getOrderTitle } from "@/utils/orders";

interface OrderRowProps {
  order: Order;
  /** Where the row is. It leaves out what its surroundings already say. */
  context: "list" | "visit" | "client";
}

/** Opens the order, or the form of a draft. */
export function OrderRow({ order, context }: OrderRowProps): ReactElement {
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const { isNarrow } = useLayout();
  const isOwn = useCurrentMember().id === order.memberId;
  const memberName = useOwnerName(order);
  const { label, tone, icon } = getDisplayStatus(order);
  const isInList = context === "list";
  const details = [
    isInList && order.number !== null && `#${order.number}`,
    context === "client" ? formatDate(order.date, "short") : formatTime(order.orderedAt),
    isOwn || context === "visit" ? formatCount(order.lines.length, "product") : memberName,
  ];
  return (
    <ListRow
      icon={isInList || isNarrow ? undefined : icon}
      tone={tone}
      title={isInList ? order.clientName : getOrderTitle(order)}
      subtitle={joinCaption(details)}
      trailing={
        <>
          <AppText variant="rowTitle" isNumeric>
            {formatMoney(order.total)}
          </AppText>
          <StatusChip label={label} tone={tone} />
        </>
      }
      onPress={() =>
        router.push(order.status === "draft" ? `/orders/${order.id}/edit` : `/orders/${order.id}`)
      }
    >
      <UnsentChip id={order.id} />
    </ListRow>
  );
}
