import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useVisitOrderTotal } from "@/hooks/orders/use-visit-order-total";
import { StopBadge } from "@/components/route/StopBadge";
import { AppText, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import { type Coordinates, getDistanceM } from "@/utils/distance";
import type { Formatters } from "@/utils/formatters";
import type { RouteStop } from "@/utils/route-plan";
import { isRemaining } from "@/utils/visits";

import { VisitFlags } from "./VisitFlags";
import { VisitStatusChip } from "./VisitStatusChip";

interface VisitRowProps {
  stop: RouteStop;
  /** A remaining stop shows its distance from here. */
  position?: Coordinates | null;
  isHighlighted?: boolean;
  /** A button that replaces the status chip. */
  action?: ReactNode;
}

/** The times of a started visit, or else its plan time and its distance from `position`. */
function describeTiming(
  { visit, pin }: RouteStop,
  position: Coordinates | null | undefined,
  { formatTime, formatWallClockTime, formatDistance }: Formatters,
): string {
  const { startAt, endAt, plannedTime } = visit;
  if (startAt && endAt) return `${formatTime(startAt)} to ${formatTime(endAt)}`;
  if (startAt) return `Started ${formatTime(startAt)}`;
  return joinCaption([
    plannedTime && formatWallClockTime(plannedTime),
    isRemaining(visit) && position && pin && formatDistance(getDistanceM(position, pin)),
  ]);
}

/** Opens the visit. */
export function VisitRow({ stop, position, isHighlighted, action }: VisitRowProps): ReactElement {
  const formatters = useFormatters();
  const { visit } = stop;
  const orderTotal = useVisitOrderTotal(visit.id);
  const timing = describeTiming(stop, position, formatters);
  const amount = orderTotal !== null && formatters.formatMoney(orderTotal);
  const street = !visit.startAt && stop.client?.address.split(",")[0];
  // A plan time, a distance and a street do not fit on one line beside `action`.
  const hasStreetLine = Boolean(action && visit.plannedTime && street);
  return (
    <ListRow
      title={visit.clientName}
      subtitle={joinCaption([timing, amount, !hasStreetLine && street])}
      leading={<StopBadge stop={stop} isHighlighted={isHighlighted} />}
      trailing={!action && !isRemaining(visit) && <VisitStatusChip visit={visit} />}
      action={action}
      hasWideAction
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      {hasStreetLine && <AppText variant="caption">{street}</AppText>}
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
