import BottomSheet, {
  useBottomSheetTimingConfigs,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/ui";
import { ANIMATION_DURATION_MS, radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useAdapters } from "@/hooks/use-app-services";

export const MAP_SHEET_HANDLE_HEIGHT = 24;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;

interface MapSheetProps {
  /** The height that stays uncovered at the top when the sheet is expanded. */
  topInset: number;
  collapsedHeight: number;
  /** The sheet moves to this position when it or `contentKey` changes. The user can drag it. */
  isExpanded: boolean;
  contentKey?: string;
  /** A scrollable of @gorhom/bottom-sheet, such as BottomSheetFlatList. */
  children: ReactNode;
}

/** A sheet that stays open over a map. In a build without a map, it is always expanded. */
export function MapSheet({
  topInset,
  collapsedHeight,
  isExpanded,
  contentKey,
  children,
}: MapSheetProps): ReactElement {
  const styles = useStyles();
  const { isAvailable: hasMap } = useAdapters().map;
  const sheetRef = useRef<BottomSheet>(null);
  const [index, setIndex] = useState(COLLAPSED_INDEX);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });

  useEffect(() => {
    if (hasMap) sheetRef.current?.snapToIndex(isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX);
  }, [hasMap, isExpanded, contentKey]);

  const isCollapsed = index === COLLAPSED_INDEX;
  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={hasMap ? [collapsedHeight, "100%"] : ["100%"]}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={animationConfigs}
      onChange={setIndex}
      // An accessible container would hide the sheet's controls from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={MapSheetBackground}
    >
      {hasMap ? (
        <Touchable
          aria-label={isCollapsed ? "Expand the list" : "Collapse the list"}
          hitSlop={spacing.md}
          onPress={() =>
            sheetRef.current?.snapToIndex(isCollapsed ? EXPANDED_INDEX : COLLAPSED_INDEX)
          }
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </Touchable>
      ) : (
        <View style={styles.handleArea} />
      )}
      {children}
    </BottomSheet>
  );
}

function MapSheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  background: {
    pointerEvents: "none",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    // The bottom corners are outside the screen.
    bottom: -radius.sheet,
  },
  handleArea: { alignItems: "center", justifyContent: "center", height: MAP_SHEET_HANDLE_HEIGHT },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
}));
