import {
  BottomSheetBackdrop,
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS, radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { IsInSheetContext } from "./sheet-context";

const TALL_SNAP_POINTS = ["88%"];
const MAX_SHEET_WIDTH = 560;

interface SheetModalProps {
  onClose: () => void;
  isTall: boolean;
  isContentDraggable: boolean;
  hasForm: boolean;
  children: ReactNode;
}

/** Presents on mount. On unmount, the library animates its last content out. */
export function SheetModal({
  onClose,
  isTall,
  isContentDraggable,
  hasForm,
  children,
}: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => {
      subscription.remove();
      // An unmount alone leaves the portal mounted when the opening animation has not started.
      modal?.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // onDismiss also fires after an unmount, when `onClose` could close the next sheet.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={animationConfigs}
      // An accessible container would hide the sheet's controls from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose={!hasForm}
      backdropComponent={hasForm ? FormBackdrop : SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheetModal>
  );
}

function SheetBackdrop({
  style,
  ...backdropProps
}: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      style={[style, styles.backdrop]}
    />
  );
}

function FormBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  // A snap index as `pressBehavior` keeps the sheet open and still blocks the screen under it.
  return <SheetBackdrop {...backdropProps} pressBehavior={0} onPress={() => Keyboard.dismiss()} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: "none",
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handleArea: { alignItems: "center", paddingVertical: spacing.sm },
  handle: { width: 40, height: 4, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
}));
