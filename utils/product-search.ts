import type { Product } from "@/types/entities";

import { normalizeSearchText } from "./search-text";

export function getProductSearchFields(product: Product): (string | null)[] {
  return [product.name, product.sku, product.category];
}

/** Returns the distinct categories of `products` in alphabetical order. */
export function listCategories(products: readonly Product[]): string[] {
  const categories = new Set(products.flatMap(({ category }) => category ?? []));
  return [...categories].sort((first, second) =>
    normalizeSearchText(first) < normalizeSearchText(second) ? -1 : 1,
  );
}
