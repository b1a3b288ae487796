import { useState, type ReactElement } from "react";

import {
  AppText,
  Banner,
  Button,
  DataList,
  FilterChips,
  SearchField,
  StackScreen,
} from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { useProductSearch } from "@/hooks/products/use-product-search";
import { useRecords } from "@/hooks/records/use-records";
import { useStockCountForm } from "@/hooks/stock-counts/use-stock-count-form";
import { describeError } from "@/services/api/error-messages";
import type { Visit } from "@/types/entities";
import type { StockLevels } from "@/utils/stock";
import { describeCount, findCountError, toCountLines } from "@/utils/stock-count-form";

import { CountRow } from "./CountRow";

const VIEWS = [
  { value: "stocked", label: "Stocked here" },
  { value: "entered", label: "Counted" },
  { value: "all", label: "All" },
] as const;

type CountView = (typeof VIEWS)[number]["value"];

export function StockCountForm({
  visit,
  levels,
}: {
  visit: Visit;
  levels: StockLevels;
}): ReactElement {
  const { texts, isRestored, setText, resetForm, saveCount } = useStockCountForm(visit);
  const [view, setView] = useState<CountView>(levels.size > 0 ? "stocked" : "all");
  const [query, setQuery] = useState("");
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [focusProductId, setFocusProductId] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const search = useProductSearch(query);
  const archivedProducts = useProductSearch(query, { isArchived: true }).products;
  const productsById = useRecords("products").recordsById;
  const lines = toCountLines(texts, levels);
  const error = findCountError(texts);
  const products = [
    ...search.products,
    ...archivedProducts.filter(({ id }) => id in texts || Number(levels.get(id)?.qty) > 0),
  ].filter(({ id }) => view === "all" || id in texts || (view === "stocked" && levels.has(id)));

  function showView(nextView: CountView, nextQuery = ""): void {
    setView(nextView);
    setQuery(nextQuery);
  }

  async function submitCount(): Promise<void> {
    setHasAttemptedSave(true);
    if (error?.productId) {
      // The search brings the row into view, wherever it is in a long list.
      showView("entered", productsById.get(error.productId)?.sku);
      setFocusProductId(error.productId);
    }
    if (error) return;
    setIsSaving(true);
    if (await saveCount(lines)) goBack();
    else setIsSaving(false);
  }

  return (
    <StackScreen
      title="Stock count"
      subtitle={visit.clientName}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            value={query}
            onChangeText={(text) => showView("all", text)}
            placeholder="Search by product or SKU"
          />
          <FilterChips options={VIEWS} value={view} onChange={(value) => showView(value)} />
        </>
      }
      footer={
        <>
          {hasAttemptedSave && error ? (
            <Banner tone="danger" message={error.message} />
          ) : (
            <AppText variant="caption" align="center">
              {lines.length > 0 ? describeCount(lines) : "A product left blank keeps its stock."}
            </AppText>
          )}
          <Button label="Save count" isLoading={isSaving} onPress={() => void submitCount()} />
        </>
      }
    >
      <DataList
        hasInputs
        items={products}
        getKey={({ id }) => id}
        renderItem={(product) => (
          <CountRow
            product={product}
            level={levels.get(product.id)}
            text={texts[product.id] ?? ""}
            onChangeText={(text) => setText(product.id, text)}
            isFocusRequested={focusProductId === product.id}
            onFocus={() => setFocusProductId(undefined)}
          />
        )}
        scrollResetKey={`${view}/${query}`}
        header={
          isRestored && (
            <Banner
              icon="history"
              message="Your unsaved count is back."
              action={{ label: "Start over", onPress: resetForm }}
            />
          )
        }
        empty={
          view === "all"
            ? {
                icon: "package-variant-closed",
                title: "The catalog is empty",
                message: "An admin adds products under More, Catalog.",
              }
            : {
                icon: "clipboard-list-outline",
                title: "Nothing counted yet",
                action: { label: "Browse the catalog", onPress: () => showView("all") },
              }
        }
        noMatch={
          query
            ? { message: `No product matches “${query}”.`, onClear: () => showView("all") }
            : undefined
        }
        isLoading={search.isLoading}
        errorMessage={search.error ? describeError(search.error) : null}
        onRefresh={search.refresh}
      />
    </StackScreen>
  );
}
