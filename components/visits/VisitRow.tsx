import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useVisitOrderTotal } from "@/hooks/orders/use-visit-order-total";
import { StopBadge } from "@/components/route/StopBadge";
import { ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { type Coordinates, getDistanceM } from "@/utils/distance";
import type { Formatters } from "@/utils/formatters";
import type { RouteStop } from "@/utils/route-plan";
import { isRemaining } from "@/utils/visits";

import { VisitFlags } from "./VisitFlags";
import { VisitStatusChip } from "./VisitStatusChip";

const NO_BREAK_SPACE = "\u00A0";

interface VisitRowProps {
  stop: RouteStop;
  /** A remaining stop shows its distance from here. */
  position?: Coordinates | null;
  isHighlighted?: boolean;
  /** A button that replaces the status chip. */
  action?: ReactNode;
}

function describeStop(
  { visit, client, pin }: RouteStop,
  position: Coordinates | null | undefined,
  { formatTime, formatWallClockTime, formatDistance }: Formatters,
): string {
  const { startAt, endAt, plannedTime } = visit;
  if (startAt && endAt) return `${formatTime(startAt)} to ${formatTime(endAt)}`;
  if (startAt) return `Started ${formatTime(startAt)}`;
  return [
    plannedTime && formatWallClockTime(plannedTime),
    client?.address.split(",")[0],
    isRemaining(visit) &&
      position &&
      pin &&
      formatDistance(getDistanceM(position, pin)).replace(" ", NO_BREAK_SPACE),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Opens the visit. */
export function VisitRow({ stop, position, isHighlighted, action }: VisitRowProps): ReactElement {
  const formatters = useFormatters();
  const { visit } = stop;
  const orderTotal = useVisitOrderTotal(visit.id);
  const amountSuffix = orderTotal === null ? "" : ` · ${formatters.formatMoney(orderTotal)}`;
  return (
    <ListRow
      title={visit.clientName}
      subtitle={describeStop(stop, position, formatters) + amountSuffix}
      leading={<StopBadge stop={stop} isHighlighted={isHighlighted} />}
      trailing={!action && !isRemaining(visit) && <VisitStatusChip visit={visit} />}
      action={action}
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
