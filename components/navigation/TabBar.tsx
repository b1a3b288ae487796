import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, BrandMark, Icon, Touchable } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { TABS } from "./tabs";

/** The bottom bar on phones, and the side rail on tablets. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();

  function selectRoute({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={
        isTablet
          ? [styles.rail, { paddingTop: insets.top + spacing.lg }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isTablet && <BrandMark size={44} style={styles.railMark} />}
      {TABS.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = LABEL_COLORS[isTablet ? "rail" : "bar"][isSelected ? "selected" : "idle"];
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-label={tab.title}
            aria-selected={isSelected}
            onPress={() => selectRoute(route)}
            style={[
              styles.tab,
              isTablet ? styles.railTab : styles.barTab,
              isTablet && isSelected && styles.selectedRailTab,
            ]}
          >
            {!isTablet && isSelected && <View style={styles.indicator} />}
            <Icon name={tab.icon} size={24} color={color} />
            {tab.Badge && <tab.Badge />}
            <AppText
              variant="chip"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {tab.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const LABEL_COLORS = {
  bar: { selected: "accent", idle: "placeholder" },
  rail: { selected: "onHeroAccent", idle: "onHeroSecondary" },
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rail: { width: 96, gap: spacing.sm, paddingHorizontal: spacing.sm, backgroundColor: colors.hero },
  railMark: { alignSelf: "center", marginBottom: spacing.lg },
  tab: { alignItems: "center", gap: 2, paddingVertical: 10 },
  barTab: { flex: 1 },
  railTab: { borderRadius: radius.button },
  selectedRailTab: { backgroundColor: colors.heroEnd },
  indicator: {
    position: "absolute",
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.brand,
  },
  label: { fontSize: 11 },
}));
