import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, tones, type Tone } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import { useTheme } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { Action } from "./SectionHeader";
import { TextButton } from "./TextButton";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  accent: "information-outline",
  info: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button with a chevron. Use either this or `action`. */
  onPress?: () => void;
  action?: Action;
}

export function Banner({
  message,
  tone = "info",
  icon = DEFAULT_ICONS[tone],
  onPress,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const hasActionBelow = useLayout().isStacked && action !== undefined;
  const { foreground, background } = tones[tone];
  // The suffix is the alpha channel of an #RRGGBBAA colour.
  const style = [
    styles.banner,
    hasActionBelow && styles.wrapped,
    { backgroundColor: colors[background], borderColor: `${colors[foreground]}2E` },
  ];
  const content = (
    <>
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        variant="label"
        color={foreground}
        style={[styles.message, hasActionBelow && styles.wideMessage]}
      >
        {message}
      </AppText>
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-label={message} onPress={onPress} style={style}>
        {content}
        <Icon name="chevron-right" size={18} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={style}>
      {content}
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  wrapped: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
  message: { flex: 1, paddingVertical: 10 },
  wideMessage: { minWidth: "80%" },
});
