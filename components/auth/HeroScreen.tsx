import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "@/components/ui";
import { radius, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { AuthHero, HERO_CARD_OVERLAP } from "./AuthHero";
import type { StepText } from "./StepHeading";

/** Keeps the submit button visible under the last field. */
const KEYBOARD_OFFSET = 104;

interface HeroScreenProps {
  /** Replaces the brand with a back button and this text. */
  step?: StepText;
  children: ReactNode;
  /** Shown under the card. */
  footer?: ReactNode;
}

/** The brand header with a card over its lower edge. */
export function HeroScreen({ step, children, footer }: HeroScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <AuthHero step={step} />
        <View style={styles.column}>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarCover, { height: insets.top, backgroundColor: colors.hero }]} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: sizes.formMaxWidth,
    alignSelf: "center",
    gap: spacing.md,
    marginTop: -HERO_CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  card: { padding: spacing.xl, gap: spacing.lg, borderRadius: radius.sheet },
  statusBarCover: { position: "absolute", top: 0, left: 0, right: 0 },
});
