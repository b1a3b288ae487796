import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { HeroCard } from "./HeroCard";
import { HeroFigure } from "./HeroFigure";

interface Figure {
  label: string;
  value: string;
}

interface TotalCardProps extends Figure {
  /** The smaller figures under the total. */
  figures: readonly Figure[];
  children?: ReactNode;
}

/** A HeroCard with one large total. */
export function TotalCard({ label, value, figures, children }: TotalCardProps): ReactElement {
  return (
    <HeroCard>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <AppText variant="caption" color="onHeroSecondary">
          {label}
        </AppText>
        <AppText variant="title" color="onHero" isNumeric maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <HeroFigure key={figure.label} {...figure} />
        ))}
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
