import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/constants/theme";

import { AppText } from "./AppText";

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** "row" is for a RowGroup; "summary" and "total" are the lines of a receipt. */
  variant?: "row" | "summary" | "total";
}

const TEXT_VARIANTS = {
  row: { label: "body", value: "rowTitle" },
  summary: { label: "caption", value: "caption" },
  total: { label: "section", value: "section" },
} as const;

export function ValueRow({ label, value, color, variant = "row" }: ValueRowProps): ReactElement {
  return (
    <View style={[styles.row, variant === "row" && styles.padded]}>
      <AppText
        variant={TEXT_VARIANTS[variant].label}
        color={variant === "total" ? "text" : "textSecondary"}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText
        variant={TEXT_VARIANTS[variant].value}
        color={color}
        isNumeric={variant !== "row"}
        style={styles.text}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  padded: { paddingVertical: spacing.md },
  text: { flexShrink: 1 },
});
