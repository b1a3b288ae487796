import {
  LOW_COVER_DAYS,
  OUTFLOW_DAYS,
  STOCK_STATES,
  type StockState,
} from "@/constants/distributors";
import type { Order, Product, Schemas, StockCount, StockLevel, Supplier } from "@/types/entities";

import { compareText } from "./compare";

/** By product id. */
export type StockLevels = ReadonlyMap<string, StockLevel>;

export interface ProductStock extends StockLevel {
  product: Product;
  daysOfCover: number | null;
  state: StockState;
}

type Levels = Map<string, StockLevel>;

function isAfterCount(at: string, level: StockLevel | undefined): boolean {
  return !level?.countedAt || Date.parse(at) > Date.parse(level.countedAt);
}

export function getVariance(line: { qty: number; expectedQty: number | null }): number | null {
  return line.expectedQty === null ? null : line.qty - line.expectedQty;
}

/** Null when the stock is unknown or negative. */
export function getExpectedQty(level: StockLevel | undefined): number | null {
  return level && level.qty >= 0 ? level.qty : null;
}

function applyCount(levels: Levels, { lines, enteredAt }: StockCount): void {
  for (const line of lines) {
    const { productId, qty } = line;
    if (!isAfterCount(enteredAt, levels.get(productId))) continue;
    levels.set(productId, { productId, qty, countedAt: enteredAt, variance: getVariance(line) });
  }
}

function applyDelivery(levels: Levels, { lines, channel }: Order, deliveredAt: string): void {
  for (const { productId, qty } of lines) {
    const level = levels.get(productId) ?? { productId, qty: 0, countedAt: null, variance: null };
    if (!isAfterCount(deliveredAt, level)) continue;
    levels.set(productId, { ...level, qty: level.qty + (channel === "primary" ? qty : -qty) });
  }
}

/** The server's stock, plus the member's own counts and deliveries that it does not include yet. */
export function deriveStock(
  distributor: Supplier,
  ownCounts: readonly StockCount[],
  ownOrders: readonly Order[],
): StockLevels {
  const levels = new Map(distributor.stock.map((level) => [level.productId, level]));
  // Counts go first: a delivery before a product's latest count has no effect.
  for (const count of ownCounts) {
    if (count.clientId === distributor.id) applyCount(levels, count);
  }
  for (const order of ownOrders) {
    const isIncluded = order.deliveryReceivedAt !== null && order.revision <= distributor.revision;
    if (order.distributorId === distributor.id && order.deliveredAt && !isIncluded) {
      applyDelivery(levels, order, order.deliveredAt);
    }
  }
  return levels;
}

export function findLastCountTime(levels: Iterable<StockLevel>): number | null {
  const times = [...levels].flatMap(({ countedAt }) => (countedAt ? [Date.parse(countedAt)] : []));
  return times.length > 0 ? Math.max(...times) : null;
}

/** Mirrors the server's `calculate_days_of_cover`, for a `qty` that includes unsent records. */
function calculateDaysOfCover(qty: number, outflowQty: number): number | null {
  return outflowQty > 0 && qty >= 0 ? Math.floor((qty * OUTFLOW_DAYS) / outflowQty) : null;
}

function getStockState(qty: number, daysOfCover: number | null): StockState {
  if (qty < 0) return "countNeeded";
  if (qty === 0) return "out";
  return daysOfCover !== null && daysOfCover < LOW_COVER_DAYS ? "low" : "sufficient";
}

function compareUrgency(first: ProductStock, second: ProductStock): number {
  const states = Object.keys(STOCK_STATES);
  return (
    states.indexOf(first.state) - states.indexOf(second.state) ||
    compareText(first.product.name, second.product.name)
  );
}

/** Most urgent first. An archived product is listed only while some of it is left. */
export function listProductStock(
  levels: StockLevels,
  productsById: ReadonlyMap<string, Product>,
  covers: readonly Schemas["ProductCover"][],
): ProductStock[] {
  const outflows = new Map(covers.map(({ productId, outflowQty }) => [productId, outflowQty]));
  return [...levels.values()]
    .flatMap((level) => {
      const product = productsById.get(level.productId);
      if (!product || (!product.active && level.qty <= 0)) return [];
      const daysOfCover = calculateDaysOfCover(level.qty, outflows.get(product.id) ?? 0);
      return [{ ...level, product, daysOfCover, state: getStockState(level.qty, daysOfCover) }];
    })
    .sort(compareUrgency);
}
