import { MAX_COUNTED_PRODUCT_COUNT, MAX_COUNTED_QTY } from "@/constants/distributors";
import type { StockCount } from "@/types/entities";

import { createDecimalSchema } from "./decimal-input";
import { formatCount } from "./formatters";
import { parseQty } from "./order-form";
import { getExpectedQty, getVariance, type StockLevels } from "./stock";

/** The typed quantities, by product id. A blank one is not counted. */
export type CountTexts = Readonly<Record<string, string>>;

const countedQtySchema = createDecimalSchema({ min: 0, max: MAX_COUNTED_QTY, maxDecimalPlaces: 0 });

export function parseCountedQty(text: string): ReturnType<typeof parseQty> {
  return parseQty(text, countedQtySchema);
}

/** Leaves out the products without a valid quantity. */
export function toCountLines(texts: CountTexts, levels: StockLevels): StockCount["lines"] {
  return Object.entries(texts).flatMap(([productId, text]) => {
    const { qty } = parseCountedQty(text);
    const expectedQty = getExpectedQty(levels.get(productId));
    return qty === undefined ? [] : [{ productId, qty, expectedQty }];
  });
}

/** `productId` is set when one product's quantity is the cause. */
export function findCountError(texts: CountTexts): { message: string; productId?: string } | null {
  const entries = Object.entries(texts).filter(([, text]) => text.trim() !== "");
  const invalidEntry = entries.find(([, text]) => parseCountedQty(text).errorMessage);
  if (invalidEntry) return { message: "Fix the marked quantity.", productId: invalidEntry[0] };
  if (entries.length === 0) return { message: "Enter the quantity of at least one product." };
  if (entries.length <= MAX_COUNTED_PRODUCT_COUNT) return null;
  return { message: `One count holds up to ${MAX_COUNTED_PRODUCT_COUNT} products.` };
}

/** For example "12 products counted · 2 variances". */
export function describeCount(lines: StockCount["lines"]): string {
  const varianceCount = lines.filter(getVariance).length;
  const text = `${formatCount(lines.length, "product")} counted`;
  return varianceCount > 0 ? `${text} · ${formatCount(varianceCount, "variance")}` : text;
}
