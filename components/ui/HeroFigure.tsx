import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

export function HeroFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
      <AppText variant="section" color="onHero" isNumeric>
        {value}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
