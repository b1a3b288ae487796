import { createContext, type ReactElement, type ReactNode, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type AnimatedRef, useAnimatedRef } from "react-native-reanimated";

import { BottomPaddingContext, ScrollToViewContext } from "@/components/ui/screen-context";
import { useRefreshControl } from "@/components/ui/use-refresh-control";
import { spacing } from "@/constants/theme";

export const ScrollRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(
  undefined,
);

interface DragScrollViewProps {
  children: ReactNode;
  onRefresh?: () => unknown;
}

/** Scrolls when a row of `SortableRows` is dragged to its edge. Set `isScrollable={false}`. */
export function DragScrollView({ children, onRefresh }: DragScrollViewProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
        <ScrollRefContext value={scrollRef}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </ScrollRefContext>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
