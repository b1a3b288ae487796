import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ANIMATION_DURATION_MS, radius, sizes, spacing } from "@/constants/theme";
import { ToastContext, type ShowToast, type ToastOptions } from "@/hooks/feedback/use-toast";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

const DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears a pinned footer, and the tab bar with a floating button above it. */
const BOTTOM_OFFSET = 140;

const APPEARANCES = {
  success: {
    icon: "check-circle",
    color: "onHeroSuccess",
    haptic: NotificationFeedbackType.Success,
  },
  error: { icon: "alert-circle", color: "onHeroDanger", haptic: NotificationFeedbackType.Error },
  info: { icon: "information", color: "onHeroSecondary", haptic: NotificationFeedbackType.Warning },
} as const;

interface ToastState extends ToastOptions {
  message: string;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastState | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    [],
  );
  const { icon, color, haptic } = APPEARANCES[toast?.tone ?? "success"];

  useEffect(() => {
    if (!toast) return;
    void notificationAsync(haptic);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo || toast.tone === "error" ? LONG_DURATION_MS : DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, haptic]);

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            !toast.onUndo && styles.inert,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <Animated.View
            role="status"
            entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
            style={styles.toast}
          >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="rowTitle" color="onHero" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.onUndo && <TextButton label="Undo" color="onHeroAccent" onPress={handleUndo} />}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  inert: { pointerEvents: "none" },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.heroEnd,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, maxWidth: sizes.formMaxWidth, paddingVertical: spacing.md },
}));
