import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";
import type { SingleChoiceProps } from "./option";

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                // A larger label would break inside a word.
                maxFontSizeMultiplier={options.length > 3 ? 1.1 : 1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: "row", borderRadius: radius.input, backgroundColor: colors.border },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.input - 3,
  },
  selected: { backgroundColor: colors.segment, boxShadow: shadows.card },
}));
