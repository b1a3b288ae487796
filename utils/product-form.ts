import Big from "big.js";
import { z } from "zod";

import type { Product } from "@/types/entities";

import { createDecimalSchema, createMoneySchema } from "./decimal-input";
import { createOptionalTextSchema, createTextSchema } from "./text-schemas";

export const MAX_UNIT_PRICE = 99_999_999.99;
const TAX_DECIMAL_PLACES = 3;

export type ProductFields = Pick<Product, "name" | "sku" | "category" | "unitPrice" | "taxPct">;
export type ProductFormValues = Record<keyof ProductFields, string>;

/** Refuses a SKU that one of `products` has, other than the product with `editedId`. */
export function createProductFormSchema(
  products: readonly Product[],
  editedId: string | undefined,
): z.ZodType<ProductFields, ProductFormValues> {
  function checkSku(sku: string, context: z.RefinementCtx): void {
    const lowerCaseSku = sku.toLowerCase();
    const owner = products.find(
      (it) => it.id !== editedId && it.sku.toLowerCase() === lowerCaseSku,
    );
    if (!owner) return;
    const name = owner.active ? owner.name : `${owner.name} (archived)`;
    context.addIssue({ code: "custom", message: `${name} has this SKU.` });
  }

  return z.object({
    name: createTextSchema(120).min(1, "Enter the product's name."),
    sku: createTextSchema(40).min(1, "Enter a SKU.").superRefine(checkSku),
    category: createOptionalTextSchema(60),
    unitPrice: createMoneySchema({ min: 0, max: MAX_UNIT_PRICE }),
    taxPct: createDecimalSchema({
      min: 0,
      max: 100,
      maxDecimalPlaces: TAX_DECIMAL_PLACES,
    }).transform((rate) => new Big(rate).toFixed(TAX_DECIMAL_PLACES)),
  });
}

/** Formats a tax rate without trailing zeros: "5.000" becomes "5". */
function trimTaxPct(taxPct: string): string {
  return String(Number(taxPct));
}

export function getProductFormValues(product: Product | undefined): ProductFormValues {
  return {
    name: product?.name ?? "",
    sku: product?.sku ?? "",
    category: product?.category ?? "",
    unitPrice: product?.unitPrice ?? "",
    taxPct: product ? trimTaxPct(product.taxPct) : "",
  };
}
