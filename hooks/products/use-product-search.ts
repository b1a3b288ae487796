import { useMemo } from "react";

import type { ReadState } from "@/hooks/records/use-records";
import { useSearchIndex } from "@/hooks/search/use-search-index";
import type { Product } from "@/types/entities";
import { getProductSearchFields, listCategories } from "@/utils/product-search";
import { searchIndex } from "@/utils/search-index";

interface ProductFilters {
  /** Null selects every category. */
  category?: string | null;
  isArchived?: boolean;
}

interface ProductSearch extends ReadState {
  /** In order of name, with matches in the name first. */
  products: readonly Product[];
  /** The categories of the active products, or of the archived ones with `isArchived`. */
  categories: readonly string[];
  /** The number of stored products, whatever the query and the filters. */
  totalCount: number;
}

/** Searches the catalog on the phone by name, SKU and category. */
export function useProductSearch(
  query: string,
  { category = null, isArchived = false }: ProductFilters = {},
): ProductSearch {
  const { index, ...readState } = useSearchIndex("products", getProductSearchFields);
  const listed = useMemo(
    () => index.filter(({ item }) => item.active !== isArchived),
    [index, isArchived],
  );
  const categories = useMemo(() => listCategories(listed.map(({ item }) => item)), [listed]);
  const products = useMemo(() => {
    const entries = category ? listed.filter(({ item }) => item.category === category) : listed;
    return searchIndex(entries, query);
  }, [listed, category, query]);
  return { ...readState, products, categories, totalCount: index.length };
}
