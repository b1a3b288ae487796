import { selectionAsync } from "expo-haptics";
import { type ReactElement, useContext } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { Divider, Icon } from "@/components/ui";
import { ANIMATION_DURATION_MS, radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { ScrollRefContext } from "./DragScrollView";

interface SortableRowsProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in the label of its handle. */
  getName: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  onReorder: (items: Item[]) => void;
}

/** Rows that are reordered by a handle. `PositionButtons` does the same without a drag. */
export function SortableRows<Item>({
  items,
  getKey,
  getName,
  renderItem,
  onReorder,
}: SortableRowsProps<Item>): ReactElement {
  const styles = useStyles();
  const scrollRef = useContext(ScrollRefContext);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    return (
      <View style={styles.item}>
        {index > 0 && <Divider />}
        <View style={styles.row}>
          <View style={styles.content}>{renderItem(item, index)}</View>
          {items.length > 1 && (
            <Sortable.Handle>
              <View role="img" aria-label={`Drag ${getName(item)}`} style={styles.handle}>
                <Icon name="drag-horizontal-variant" color="placeholder" />
              </View>
            </Sortable.Handle>
          )}
        </View>
      </View>
    );
  }

  return (
    <Sortable.Grid
      customHandle
      columns={1}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      dropAnimationDuration={ANIMATION_DURATION_MS}
      itemEntering={null}
      itemExiting={null}
      onOrderChange={() => void selectionAsync()}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { paddingHorizontal: spacing.lg, borderRadius: radius.card, backgroundColor: colors.card },
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
  handle: {
    width: sizes.touchTarget,
    height: 56,
    marginRight: -spacing.sm,
    alignItems: "center",
    justifyContent: "center",
  },
}));
