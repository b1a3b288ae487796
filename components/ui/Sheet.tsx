import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { SheetModal } from "./SheetModal";

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetProps extends SheetControlProps {
  subtitle?: string;
  /** Fixes the height at 88% and leaves scrolling to the child, such as a BottomSheetFlatList. */
  isTall?: boolean;
  /** Set to false when the content handles drags itself, as a map does. */
  isContentDraggable?: boolean;
  /** Protects typed text: a swipe or a tap outside does not close the sheet. */
  hasForm?: boolean;
  children: ReactNode;
}

/**
 * A modal bottom sheet. `children` mount on each opening, in a portal at the app's root: they do
 * not see the screen's contexts, and the state of a text input belongs inside them.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isTall = false,
  isContentDraggable = true,
  hasForm = false,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.content, isTall && styles.tall, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={[styles.header, !subtitle && styles.titleOnly]}>
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        <IconButton
          icon="close"
          label="Close"
          variant="plain"
          color="textSecondary"
          onPress={onClose}
        />
      </View>
      {children}
    </View>
  );
  return (
    <SheetModal
      onClose={onClose}
      isTall={isTall}
      hasForm={hasForm}
      isContentDraggable={isContentDraggable}
    >
      {isTall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  tall: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -spacing.sm,
  },
  titleOnly: { marginBottom: -spacing.xs },
  text: { flex: 1 },
});
