import { DELIVERED_STATUS, ORDER_STATUSES } from "@/constants/orders";
import type { Order, OrderLine } from "@/types/entities";

import { formatCount, type Formatters } from "./formatters";
import { sumMoney } from "./money";
import { isAwaitingDistributor } from "./order-channel";
import { normalizeSearchText, splitSearchWords } from "./search-text";

/** The query parameters of `GET /orders`. */
export interface OrderFilters {
  from?: string;
  to?: string;
  memberId?: string;
  clientId?: string;
  visitId?: string;
  awaitingDistributorId?: string;
  status?: Order["status"];
  q?: string;
}

/** Whether the order counts as a sale. */
export function isPlaced({ status }: Order): boolean {
  return status === "submitted" || status === "confirmed";
}

export function sumPlacedOrders(orders: readonly Order[]): string {
  return sumMoney(orders.filter(isPlaced).map(({ total }) => total));
}

/** Newest first. */
export function compareOrders(first: Order, second: Order): number {
  return Date.parse(second.orderedAt) - Date.parse(first.orderedAt);
}

function matchesWord({ clientName, number }: Order, word: string): boolean {
  const isNumberMatch = number !== null && word.replace(/^#/, "") === String(number);
  return isNumberMatch || normalizeSearchText(clientName).includes(word);
}

export function matchesOrderFilters(order: Order, filters: OrderFilters): boolean {
  const { from, to, q = "", awaitingDistributorId, ...expectedFields } = filters;
  return (
    (!from || order.date >= from) &&
    (!to || order.date <= to) &&
    (!awaitingDistributorId || isAwaitingDistributor(order, awaitingDistributorId)) &&
    Object.entries(expectedFields).every(
      ([field, value]) => !value || order[field as keyof typeof expectedFields] === value,
    ) &&
    splitSearchWords(q).every((word) => matchesWord(order, word))
  );
}

/** An order has no number until the server has received its submission. */
export function getOrderTitle({ number, status }: Order): string {
  if (number !== null) return `Order #${number}`;
  return status === "draft" ? "Draft order" : "Order";
}

export function describeOrders(orders: readonly Order[]): string {
  const [order] = orders;
  return order && orders.length === 1 ? getOrderTitle(order) : formatCount(orders.length, "order");
}

export function getDisplayStatus({
  status,
  deliveredAt,
}: Order): (typeof ORDER_STATUSES)[Order["status"]] | typeof DELIVERED_STATUS {
  return status === "confirmed" && deliveredAt ? DELIVERED_STATUS : ORDER_STATUSES[status];
}

/** The no-break space keeps the rate and its word on one line. */
export function describeTax(taxPct: string, { formatPercent }: Formatters): string {
  return Number(taxPct) > 0 ? `${formatPercent(taxPct)}\u00A0tax` : "No tax";
}

/** Lists how the catalog differed from `line` when the order reached the server. */
export function describeCatalogDifferences(line: OrderLine, formatters: Formatters): string[] {
  const entry = line.catalogEntry;
  if (!entry) return [];
  return [
    entry.unitPrice !== line.unitPrice &&
      `Catalog price ${formatters.formatMoney(entry.unitPrice)}`,
    entry.taxPct !== line.taxPct && `Catalog tax ${formatters.formatPercent(entry.taxPct)}`,
    entry.name !== line.name && `Renamed to ${entry.name}`,
    !entry.active && "No longer sold",
  ].filter((text) => text !== false);
}
