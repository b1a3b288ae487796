import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Marks a chip that opens a picker. Any other chip has the role "radio". */
  hasDropdown?: boolean;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasDropdown = false,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onSelected" : "textSecondary";
  return (
    <Touchable
      role={hasDropdown ? "button" : "radio"}
      aria-checked={hasDropdown ? undefined : isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {hasDropdown && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
