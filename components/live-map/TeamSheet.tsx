import { BottomSheetFlatList, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { MapSheet } from "@/components/map/MapSheet";
import { Divider } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import type { LiveMapState } from "@/hooks/live-map/use-live-map";
import { useHardwareBack } from "@/hooks/navigation/use-hardware-back";
import type { LiveRep } from "@/utils/live-team";

import { RepCard } from "./RepCard";
import { RepListPlaceholder } from "./RepListPlaceholder";
import { RepRow } from "./RepRow";

/** An empty or error state needs this much more height than the list. */
const PLACEHOLDER_EXTRA_HEIGHT = 90;

interface TeamSheetProps {
  state: LiveMapState;
  topInset: number;
  collapsedHeight: number;
  onCardHeightChange: (height: number) => void;
}

/** The list of reps, or the card of the selected one. */
export function TeamSheet({
  state,
  topInset,
  collapsedHeight,
  onCardHeightChange,
}: TeamSheetProps): ReactElement {
  const { listedReps, selectedRep, isSearching, filter, selectRep } = state;
  const hasSelection = selectedRep !== null;
  const hasPlaceholder = !hasSelection && !state.isLoading && listedReps.length === 0;

  useHardwareBack(hasSelection ? () => selectRep(null) : undefined);
  useEffect(() => {
    if (hasSelection) Keyboard.dismiss();
  }, [hasSelection]);

  return (
    <MapSheet
      topInset={topInset}
      collapsedHeight={collapsedHeight + (hasPlaceholder ? PLACEHOLDER_EXTRA_HEIGHT : 0)}
      // The keyboard would cover collapsed search results, and off-duty reps have no pins.
      isExpanded={!hasSelection && (isSearching || filter === "offDuty")}
      contentKey={selectedRep?.member.id}
    >
      {selectedRep ? (
        <BottomSheetScrollView>
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) => onCardHeightChange(nativeEvent.layout.height)}
          >
            <RepCard rep={selectedRep} trail={state.trail} />
          </View>
        </BottomSheetScrollView>
      ) : (
        <BottomSheetFlatList<LiveRep>
          data={listedReps}
          keyExtractor={({ member }: LiveRep) => member.id}
          renderItem={({ item }: { item: LiveRep }) => <RepRow rep={item} onPress={selectRep} />}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<RepListPlaceholder state={state} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
