import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, Touchable } from "@/components/ui";
import { radius, sizes, spacing, tones } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";

interface YesNoToggleProps {
  /** The accessible name of the group. */
  label: string;
  yesLabel: string;
  noLabel: string;
  /** Null selects neither option. */
  value: boolean | null;
  onChange: (value: boolean) => void;
}

export function YesNoToggle(props: YesNoToggleProps): ReactElement {
  const { label, yesLabel, noLabel, value, onChange } = props;
  const { colors } = useTheme();
  const styles = useStyles();

  function renderOption(option: boolean): ReactElement {
    const isSelected = option === value;
    const { foreground, background } = tones[option ? "success" : "danger"];
    const selectedStyle = { backgroundColor: colors[background], borderColor: colors[foreground] };
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={[styles.option, isSelected && selectedStyle]}
      >
        <AppText variant="label" color={isSelected ? foreground : "textSecondary"}>
          {option ? yesLabel : noLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {renderOption(true)}
      {renderOption(false)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    minWidth: sizes.touchTarget * 3,
    marginLeft: "auto",
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  option: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inset,
  },
}));
