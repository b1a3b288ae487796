import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Card, type IconName, TintedIcon } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** One cell of `VisitActions`. A row holds four, or two at large font scales. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const { isStacked } = useLayout();
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.tile, isStacked && styles.wideTile]}>
      <TintedIcon name={icon} tone="accent" />
      <AppText variant="chip" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: "21%",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  wideTile: { flexBasis: "45%" },
});
