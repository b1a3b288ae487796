import { useEffect } from "react";

import { MANAGER_ROLES } from "@/constants/roles";
import { useOrders } from "@/hooks/orders/use-orders";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import type { Order } from "@/types/entities";

/** The orders that a distributor has yet to deliver. It loads every page, for the pick list. */
export function useAwaitingOrders(distributorId: string): TeamRecordsResult<Order> {
  const isManager = MANAGER_ROLES.includes(useCurrentMember().role);
  const list = useOrders(isManager ? "server" : "phone", { awaitingDistributorId: distributorId });
  const { hasMore, staleSince, loadMore } = list;

  useEffect(() => {
    if (hasMore && staleSince === null) loadMore();
  }, [hasMore, staleSince, loadMore]);

  return list;
}
