import type { Client, Order } from "@/types/entities";

type SupplyRoute = Pick<Order, "channel" | "distributorId">;

/** Mirrors the server's `assign_channel`. A client that is not on this phone counts as direct. */
export function getSupplyRoute(client: Client | undefined): SupplyRoute {
  if (client?.type === "distributor") return { channel: "primary", distributorId: client.id };
  if (client?.distributorId) return { channel: "secondary", distributorId: client.distributorId };
  return { channel: "direct", distributorId: null };
}

export function isDeliverable({ status, deliveredAt }: Order): boolean {
  return status === "confirmed" && !deliveredAt;
}

export function isAwaitingDistributor(order: Order, distributorId: string): boolean {
  return (
    isDeliverable(order) && order.channel === "secondary" && order.distributorId === distributorId
  );
}
