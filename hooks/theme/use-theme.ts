import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";

import { darkTheme, lightTheme, type Theme } from "@/constants/theme";

// One subscription for the app, so every component changes theme in the same render.
const useAppearance = create(() => ({ isDark: Appearance.getColorScheme() === "dark" }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearance.setState({ isDark: colorScheme === "dark" }),
);

export function useTheme(): Theme {
  return useAppearance((state) => state.isDark) ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
