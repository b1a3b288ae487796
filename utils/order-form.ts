import Big from "big.js";

import { MAX_LINE_COUNT, MAX_ORDER_TOTAL, MAX_QTY } from "@/constants/orders";
import type { Order, OrderLine, Product, Schemas } from "@/types/entities";

import { createDecimalSchema } from "./decimal-input";
import type { Formatters } from "./formatters";
import { calculateTotals } from "./order-totals";

export type OwnerStatus = Schemas["OrderCreate"]["status"];
export type OrderLineInput = Required<Schemas["OrderLineInput"]>;

/** A product as the rep shows it to the client. */
export type OfferedProduct = Pick<OrderLine, "productId" | "name" | "unitPrice" | "taxPct">;
export type FormLine = OfferedProduct & { qtyText: string; discountPct: string };
export type OrderFormValues = { lines: readonly FormLine[]; note: string };

/** `productId` is set when one line is the cause. */
type OrderFormError = { message: string; productId?: string };

export const NO_DISCOUNT = "0.00";

const qtySchema = createDecimalSchema({ min: 1, max: MAX_QTY, maxDecimalPlaces: 0 });

export function toOfferedProduct({ id, name, unitPrice, taxPct }: Product): OfferedProduct {
  return { productId: id, name, unitPrice, taxPct };
}

/** A blank `qtyText` has neither a quantity nor an error: the product is not ordered. */
export function parseQty(
  qtyText: string,
  schema = qtySchema,
): { qty?: number; errorMessage?: string } {
  if (qtyText.trim() === "") return {};
  const { data, error } = schema.safeParse(qtyText);
  return error ? { errorMessage: error.issues[0]?.message } : { qty: Number(data) };
}

/** Leaves out the lines without a valid quantity. */
export function toLineInputs(lines: readonly FormLine[]): OrderLineInput[] {
  return lines.flatMap(({ qtyText, ...line }) => {
    const { qty } = parseQty(qtyText);
    return qty ? [{ ...line, qty }] : [];
  });
}

export function getOrderFormValues({ lines, note }: Order): OrderFormValues {
  return {
    lines: lines.map(({ productId, name, unitPrice, taxPct, qty, discountPct }) => ({
      productId,
      name,
      unitPrice,
      taxPct,
      qtyText: String(qty),
      discountPct,
    })),
    note,
  };
}

/** A product that is in `values` already keeps its line. */
export function addMissingLines(
  values: OrderFormValues,
  lines: readonly FormLine[],
): OrderFormValues {
  const productIds = new Set(values.lines.map(({ productId }) => productId));
  const missingLines = lines.filter(({ productId }) => !productIds.has(productId));
  return { ...values, lines: [...values.lines, ...missingLines] };
}

export function findOrderFormError(
  { lines }: OrderFormValues,
  status: OwnerStatus,
  { formatMoney }: Pick<Formatters, "formatMoney">,
): OrderFormError | null {
  for (const { productId, name, qtyText } of lines) {
    const { errorMessage } = parseQty(qtyText);
    if (errorMessage) return { message: `Check the quantity of ${name}.`, productId };
  }
  const inputs = toLineInputs(lines);
  if (status === "submitted" && inputs.length === 0) {
    return { message: "Add at least one product before you submit." };
  }
  if (inputs.length > MAX_LINE_COUNT) {
    return { message: `An order can have at most ${MAX_LINE_COUNT} products.` };
  }
  if (new Big(calculateTotals(inputs).total).gt(MAX_ORDER_TOTAL)) {
    return { message: `An order can total at most ${formatMoney(MAX_ORDER_TOTAL)}.` };
  }
  return null;
}
