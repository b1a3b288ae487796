import type { Product } from "@/types/entities";

import { compareText } from "./compare";

export function getProductSearchFields(product: Product): (string | null)[] {
  return [product.name, product.sku, product.category];
}

/** Returns the distinct categories of `products` in alphabetical order. */
export function listCategories(products: readonly Product[]): string[] {
  const categories = new Set(products.flatMap(({ category }) => category ?? []));
  return [...categories].sort(compareText);
}
