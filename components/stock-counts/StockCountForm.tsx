import { useState, type ReactElement } from "react";

import { RestoredDraftBanner } from "@/components/forms/RestoredDraftBanner";
import {
  AppText,
  Banner,
  Button,
  DataList,
  FilterChips,
  KeyboardAwareFooter,
  type ScrollTarget,
  SearchField,
  StackScreen,
} from "@/components/ui";
import { EMPTY_CATALOG_STATE } from "@/constants/orders";
import { goBack } from "@/hooks/navigation/go-back";
import { useProductSearch } from "@/hooks/products/use-product-search";
import { useStockCountActions } from "@/hooks/stock-counts/use-stock-count-actions";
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
  const draftForm = useStockCountForm(visit);
  const { texts, isDraftRestored, setText, clearDraft } = draftForm;
  const { createStockCount } = useStockCountActions();
  const [view, setView] = useState<CountView>(levels.size > 0 ? "stocked" : "all");
  const [query, setQuery] = useState("");
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [focusProductId, setFocusProductId] = useState<string>();
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();
  const [isSaving, setIsSaving] = useState(false);
  const search = useProductSearch(query);
  const archivedProducts = useProductSearch(query, { isArchived: true }).products;
  const lines = toCountLines(texts, levels);
  const error = findCountError(texts);
  const summary = lines.length > 0 ? describeCount(lines) : "A product left blank keeps its stock.";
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
      showView("entered");
      setScrollTarget({ key: error.productId });
      setFocusProductId(error.productId);
    }
    if (error) return;
    setIsSaving(true);
    if (await createStockCount(visit, lines)) {
      clearDraft();
      goBack();
    } else {
      setIsSaving(false);
    }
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
        <KeyboardAwareFooter summary={<AppText variant="caption">{summary}</AppText>}>
          {hasAttemptedSave && error ? (
            <Banner tone="danger" message={error.message} />
          ) : (
            <AppText variant="caption" align="center">
              {summary}
            </AppText>
          )}
          <Button label="Save count" isLoading={isSaving} onPress={() => void submitCount()} />
        </KeyboardAwareFooter>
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
        scrollTarget={scrollTarget}
        header={isDraftRestored && <RestoredDraftBanner draftForm={draftForm} />}
        empty={
          view === "all"
            ? EMPTY_CATALOG_STATE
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
        errorTitle="Couldn't load the catalog"
        errorMessage={search.error ? describeError(search.error) : null}
        onRefresh={search.refresh}
      />
    </StackScreen>
  );
}
