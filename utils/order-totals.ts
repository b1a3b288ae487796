import Big from "big.js";

import type { Order, OrderLine } from "@/types/entities";

import { roundMoney, sumMoney } from "./money";

type PricedLine = Pick<OrderLine, "qty" | "unitPrice" | "discountPct" | "taxPct">;

export type OrderTotals = Pick<Order, "subtotal" | "tax" | "total">;

export function calculateLineTotal({ qty, unitPrice, discountPct }: PricedLine): string {
  return roundMoney(new Big(100).minus(discountPct).times(unitPrice).times(qty).div(100));
}

/** Rounds each line, then the tax once on the sum. The server runs the same test vectors. */
export function calculateTotals(lines: readonly PricedLine[]): OrderTotals {
  const amounts = lines.map((line) => {
    const lineTotal = calculateLineTotal(line);
    return { lineTotal, lineTax: new Big(lineTotal).times(line.taxPct).div(100) };
  });
  const subtotal = sumMoney(amounts.map(({ lineTotal }) => lineTotal));
  const tax = sumMoney(amounts.map(({ lineTax }) => lineTax));
  return { subtotal, tax, total: sumMoney([subtotal, tax]) };
}
