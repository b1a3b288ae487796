import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { HeroCard } from "./HeroCard";
import { Icon, type IconName } from "./Icon";

interface MetricTileProps {
  label: string;
  value: string;
  icon?: IconName;
  /** "inset" is the small tile for use inside a card or a sheet. */
  variant?: "card" | "hero" | "inset";
  /** A line under the value, such as the change since the previous period. */
  children?: ReactNode;
}

/** Tiles share the width of a parent with `flexDirection: "row"`, such as TileRow. */
export function MetricTile({
  label,
  value,
  icon,
  variant = "card",
  children,
}: MetricTileProps): ReactElement {
  const styles = useStyles();
  if (variant === "inset") {
    return (
      <View style={[styles.tile, styles.inset]}>
        <View style={styles.header}>
          {icon && <Icon name={icon} size={15} color="textSecondary" />}
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </View>
        <AppText variant="section">{value}</AppText>
        {children}
      </View>
    );
  }

  const isHero = variant === "hero";
  const Container = isHero ? HeroCard : Card;
  return (
    <Container style={styles.tile}>
      <View style={styles.header}>
        <AppText
          variant="label"
          color={isHero ? "onHeroSecondary" : "textSecondary"}
          style={styles.label}
        >
          {label}
        </AppText>
        {icon && <Icon name={icon} size={18} color={isHero ? "onHeroAccent" : "accent"} />}
      </View>
      <AppText
        variant="title"
        color={isHero ? "onHero" : "text"}
        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {value}
      </AppText>
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: "48.5%", gap: 2 },
  inset: {
    minWidth: "29.5%",
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { fontSize: 25 },
}));
