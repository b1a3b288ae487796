import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, IconButton } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

interface PositionButtonsProps {
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
}

/** Reorders one item without a drag. Renders nothing for an only item. */
export function PositionButtons({
  index,
  count,
  onMove,
}: PositionButtonsProps): ReactElement | null {
  const styles = useStyles();
  if (count < 2) return null;
  const moves = [
    { label: "Move to first", icon: "arrow-collapse-up", toIndex: 0 },
    { label: "Move up", icon: "arrow-up", toIndex: Math.max(0, index - 1) },
    { label: "Move down", icon: "arrow-down", toIndex: Math.min(count - 1, index + 1) },
    { label: "Move to last", icon: "arrow-collapse-down", toIndex: count - 1 },
  ] as const;
  return (
    <View style={styles.bar}>
      <AppText variant="rowTitle" aria-live="polite" isNumeric style={styles.position}>
        {index + 1} of {count}
      </AppText>
      {moves.map(({ toIndex, ...buttonProps }) => (
        <IconButton
          key={buttonProps.label}
          {...buttonProps}
          isDisabled={toIndex === index}
          onPress={() => onMove(toIndex)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  position: { flex: 1, marginLeft: spacing.sm },
}));
