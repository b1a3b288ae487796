import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";

import { TimelineRow, type RailPosition } from "./TimelineRow";

interface EventRowProps extends RailPosition {
  marker: ReactNode;
  at: string;
  title: string;
  detail?: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A timeline entry that has a record: a check-in, a visit, an order or a check-out. */
export function EventRow({
  at,
  title,
  detail,
  children,
  ...rowProps
}: EventRowProps): ReactElement {
  const { formatTime } = useFormatters();
  return (
    <TimelineRow {...rowProps}>
      <AppText variant="rowTitle">{title}</AppText>
      <AppText variant="caption">
        {detail ? `${formatTime(at)} · ${detail}` : formatTime(at)}
      </AppText>
      <View style={styles.extras}>{children}</View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ extras: { alignItems: "flex-start", gap: spacing.xs } });
