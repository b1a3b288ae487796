import type { Client, Order, Product, Schemas } from "@/types/entities";

import { type FormLine, NO_DISCOUNT, toOfferedProduct } from "./order-form";
import { compareOrders, isPlaced } from "./orders";

export type LastOrder = Schemas["LastOrder"];

export interface OrderHistory {
  lastOrder: LastOrder | null;
  /** Latest first. */
  boughtProductIds: readonly string[];
}

interface RepeatedOrder {
  lines: FormLine[];
  /** The names of the products that are no longer sold. */
  unavailableNames: string[];
}

/** Adds to the server's summary the member's own orders that are newer than it. */
export function getOrderHistory(client: Client, ownOrders: readonly Order[]): OrderHistory {
  const summarizedOrder = client.summary?.lastOrder ?? null;
  const newerOrders = ownOrders
    .filter((order) => order.clientId === client.id && isPlaced(order))
    .filter((order) => !summarizedOrder || order.orderedAt > summarizedOrder.orderedAt)
    .sort(compareOrders);
  const newerProductIds = newerOrders.flatMap(({ lines }) => lines.map((it) => it.productId));
  return {
    lastOrder: newerOrders[0] ?? summarizedOrder,
    boughtProductIds: [
      ...new Set([...newerProductIds, ...(client.summary?.boughtProductIds ?? [])]),
    ],
  };
}

/** Keeps the quantities and discounts, and takes names, prices and tax from today's catalog. */
export function repeatOrder(
  order: Pick<LastOrder, "lines">,
  productsById: ReadonlyMap<string, Product>,
): RepeatedOrder {
  const result: RepeatedOrder = { lines: [], unavailableNames: [] };
  for (const { productId, name, qty, discountPct } of order.lines) {
    const product = productsById.get(productId);
    if (product?.active) {
      result.lines.push({ ...toOfferedProduct(product), qtyText: String(qty), discountPct });
    } else {
      result.unavailableNames.push(name);
    }
  }
  return result;
}

/** A line for each product, with its quantity in `lastOrder`, or else 1. */
export function suggestLines(
  productIds: readonly string[],
  lastOrder: LastOrder | null,
  productsById: ReadonlyMap<string, Product>,
): RepeatedOrder {
  const lines = productIds
    .flatMap((id) => productsById.get(id) ?? [])
    .map(({ id, name }) => {
      const qty = lastOrder?.lines.find((line) => line.productId === id)?.qty ?? 1;
      return { productId: id, name, qty, discountPct: NO_DISCOUNT };
    });
  return repeatOrder({ lines }, productsById);
}
