import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

export const MARKER_SIZE = 32;

export interface RailPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface TimelineRowProps extends RailPosition {
  marker: ReactNode;
  /** Leaves the rail out on both sides of the marker. */
  isRailBroken?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** A marker on the vertical rail, and the content beside it. */
export function TimelineRow({
  marker,
  isFirst,
  isLast,
  isRailBroken = false,
  onPress,
  children,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.upperLine, !isFirst && !isRailBroken && styles.drawn]} />
        {marker}
        <View style={[styles.lowerLine, !isLast && !isRailBroken && styles.drawn]} />
      </View>
      <View style={styles.content}>{children}</View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.md, minHeight: sizes.touchTarget },
  rail: { width: MARKER_SIZE, alignItems: "center" },
  upperLine: { width: 2, height: spacing.md },
  lowerLine: { width: 2, flex: 1 },
  drawn: { backgroundColor: colors.inputBorder },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm, justifyContent: "center" },
}));
