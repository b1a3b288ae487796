import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { SpreadsheetMenu } from "@/components/import/SpreadsheetMenu";
import { SyncBanner } from "@/components/sync/SyncBanner";
import {
  ChipRow,
  DataList,
  FilterChip,
  FloatingButton,
  SearchField,
  SelectChip,
  StackScreen,
} from "@/components/ui";
import { useImportAction } from "@/hooks/import/use-import-action";
import { useProductSearch } from "@/hooks/products/use-product-search";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";

import { ProductRow } from "./ProductRow";

/** No category is blank, so the empty string can stand for all of them. */
const ALL_CATEGORIES = "";

function openNewProduct(): void {
  router.push("/products/new");
}

export function Catalog(): ReactElement {
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const [isArchived, setIsArchived] = useState(false);
  const { products, categories, totalCount, isLoading, error, refresh } = useProductSearch(query, {
    category: category || null,
    isArchived,
  });
  const { formatQuantity } = useFormatters();
  const importAction = useImportAction("products");
  const noun = isArchived ? "archived product" : "product";
  const conditions =
    (query.trim() && ` matching “${query.trim()}”`) + (category && ` in ${category}`);

  function showArchived(nextIsArchived: boolean): void {
    setCategory(ALL_CATEGORIES);
    setIsArchived(nextIsArchived);
  }

  function clearFilters(): void {
    setQuery("");
    showArchived(false);
  }

  const toolbar = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search by name or SKU" />
      <ChipRow>
        <SelectChip
          title="Category"
          options={[
            { value: ALL_CATEGORIES, label: "All categories" },
            ...categories.map((value) => ({ value, label: value })),
          ]}
          value={category}
          onChange={setCategory}
        />
        <FilterChip
          label="Archived"
          isSelected={isArchived}
          onPress={() => showArchived(!isArchived)}
        />
      </ChipRow>
    </>
  );
  return (
    <StackScreen
      title="Catalog"
      subtitle={totalCount > 0 ? formatQuantity(products.length, noun) : undefined}
      actions={<SpreadsheetMenu kind="products" hasRecords={totalCount > 0} />}
      isScrollable={false}
      toolbar={(isLoading || totalCount > 0) && toolbar}
      floatingAction={
        totalCount > 0 && <FloatingButton label="Add product" onPress={openNewProduct} />
      }
    >
      <DataList
        items={products}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />
        )}
        scrollResetKey={JSON.stringify([query, category, isArchived])}
        header={<SyncBanner />}
        isLoading={isLoading}
        errorTitle="Couldn't load the catalog"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        noMatch={
          conditions || isArchived
            ? { message: `There are no ${noun}s${conditions}.`, onClear: clearFilters }
            : undefined
        }
        empty={{
          icon: "package-variant-closed",
          title: "No products yet",
          message: "What your reps can order belongs here, with its price and tax.",
          action: { label: "Add a product", onPress: openNewProduct },
          secondaryAction: importAction,
        }}
      />
    </StackScreen>
  );
}
