import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, BrandMark } from "@/components/ui";
import { spacing } from "@/constants/theme";

export function BrandHeading(): ReactElement {
  return (
    <View style={styles.heading}>
      <BrandMark size={64} style={styles.mark} />
      <AppText variant="display" color="onHero" maxFontSizeMultiplier={1.3}>
        Fieldround
      </AppText>
      <AppText color="onHeroSecondary">Your team’s day in the field, in one place.</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: 60, paddingBottom: 48 },
  mark: { marginBottom: spacing.md },
});
