import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { BottomPaddingContext, ScrollToViewContext } from "./screen-context";
import { useRefreshControl } from "./use-refresh-control";

const FLOATING_ACTION_CLEARANCE = 88;

export interface ScreenContentProps {
  children: ReactNode;
  /** Set to false when the child scrolls itself, as DataList does. */
  isScrollable?: boolean;
  /** Pinned under the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

interface ScreenFrameProps extends ScreenContentProps {
  header: ReactNode;
  /** The height of the system area under the screen; 0 above the tab bar. */
  bottomInset: number;
}

/** The layout that TabScreen and StackScreen share. */
export function ScreenFrame({
  header,
  bottomInset,
  children,
  isScrollable = true,
  footer,
  floatingAction,
  onRefresh,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : bottomInset;
  const bottomPadding = contentInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : spacing.xxl);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>{header}</View>
      <View style={[styles.column, styles.body]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContainer}
          >
            <View ref={contentRef} style={[styles.content, { paddingBottom: bottomPadding }]}>
              <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <BottomPaddingContext value={bottomPadding}>{children}</BottomPaddingContext>
        )}
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: contentInset + spacing.lg }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  body: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  floatingAction: { position: "absolute", right: spacing.lg, maxWidth: "90%" },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
