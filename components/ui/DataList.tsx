import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { Banner } from "./Banner";
import { DataAgeBanner } from "./DataAgeBanner";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { FailureState } from "./FailureState";
import { GroupedRow } from "./GroupedRow";
import { InputScrollView } from "./InputScrollView";
import { ListCell } from "./ListCell";
import { SectionHeader } from "./SectionHeader";
import { SkeletonRows } from "./SkeletonRows";
import { BottomPaddingContext } from "./screen-context";
import { useRefreshControl } from "./use-refresh-control";

export interface ScrollTarget {
  /** The key of an item, or null for the footer. */
  key: string | null;
}

export interface DataListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** "rows" joins the items into one card; "cards" spaces items that draw their own Card. */
  variant?: "rows" | "cards";
  /** Starts a titled group wherever the result differs from that of the previous item. */
  getSectionTitle?: (item: Item) => string;
  /** The list scrolls to its top when this changes, as it should after a new search. */
  scrollResetKey?: string;
  /** Each new object scrolls the list, for example to an invalid row. */
  scrollTarget?: ScrollTarget;
  /** Keeps a focused input in a row above the keyboard. */
  hasInputs?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** Omit it when the header is the content and the items only add to it. */
  empty?: EmptyStateProps;
  /** Pass while a filter or a search is active; it then replaces `empty`. */
  noMatch?: { message: string; onClear: () => void };
  isLoading?: boolean;
  /** Shown in place of an empty list, or as a banner above stored items. */
  errorMessage?: string | null;
  /** Names what failed to load, above `errorMessage` in an empty list. */
  errorTitle?: string;
  /** Pass while offline: the age of the stored items, such as "5 min ago". */
  offlineAge?: string | null;
  /** Pull to refresh, and Retry after an error. */
  onRefresh?: () => unknown;
  onLoadMore?: () => void;
  isLoadingMore?: boolean;
}

/** A virtualised list with all of its states. Its screen sets `isScrollable={false}`. */
export function DataList<Item>({
  items,
  getKey,
  renderItem,
  variant = "rows",
  getSectionTitle,
  scrollResetKey,
  scrollTarget,
  hasInputs = false,
  header,
  footer,
  empty,
  noMatch,
  isLoading = false,
  errorMessage,
  errorTitle,
  offlineAge,
  onRefresh,
  onLoadMore,
  isLoadingMore = false,
}: DataListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const bottomPadding = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const scrollToKey = useEffectEvent((key: string | null) => {
    if (key === null) return void listRef.current?.scrollToEnd({ animated: false });
    const index = items.findIndex((item) => getKey(item) === key);
    if (index >= 0) void listRef.current?.scrollToIndex({ index });
  });

  useEffect(() => {
    if (scrollTarget) scrollToKey(scrollTarget.key);
  }, [scrollTarget]);

  function renderPlaceholder(): ReactElement | null {
    if (isLoading) return <SkeletonRows />;
    if (errorMessage) {
      return <FailureState title={errorTitle} message={errorMessage} onRetry={onRefresh} />;
    }
    if (!noMatch) return empty ? <EmptyState {...empty} /> : null;
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="No matches"
        message={noMatch.message}
        action={{ label: "Clear filters", onPress: noMatch.onClear }}
      />
    );
  }

  function renderBanner(): ReactElement | null {
    if (offlineAge) return <DataAgeBanner age={offlineAge} />;
    if (!errorMessage || items.length === 0) return null;
    return (
      <Banner
        tone="danger"
        message={errorMessage}
        action={onRefresh && { label: "Retry", onPress: onRefresh }}
      />
    );
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (neighbor: Item | undefined): boolean =>
      neighbor === undefined || getSectionTitle?.(neighbor) !== sectionTitle;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);
    const content = renderItem(item, index);
    return (
      <View style={[styles.block, (isLast || variant === "cards") && styles.spaced]}>
        {isFirst && sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
        {variant === "rows" ? (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {content}
          </GroupedRow>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <FlashList
      // FlashList can stay blank when items return to a list that became empty while hidden.
      key={items.length === 0 ? "empty" : "filled"}
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <View style={styles.block}>
          {renderBanner()}
          {header}
          {/* Adds one gap under the header, and none when `header` renders nothing. */}
          <View />
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.block}>
          {isLoadingMore && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
          {footer}
        </View>
      }
      renderScrollComponent={hasInputs ? InputScrollView : undefined}
      refreshControl={refreshControl}
      onEndReached={onLoadMore}
      // FlashList otherwise holds the scroll position, which hides an item added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
});
