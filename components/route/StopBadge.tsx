import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, TintedIcon } from "@/components/ui";
import { radius } from "@/constants/theme";
import { VISIT_STATUSES } from "@/constants/visits";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import type { RouteStop } from "@/utils/route-plan";

const DIAMETER = 30;
const STATUS_ICONS = { completed: "check", missed: "close", cancelled: "minus" } as const;

interface StopBadgeProps {
  stop: RouteStop;
  isHighlighted?: boolean;
}

/** The stop's number, or an icon once nothing is left to do there. */
export function StopBadge({ stop, isHighlighted = false }: StopBadgeProps): ReactElement {
  const styles = useStyles();
  const { status } = stop.visit;
  if (status !== "planned" && status !== "in_progress") {
    const { tone } = VISIT_STATUSES[status];
    return <TintedIcon name={STATUS_ICONS[status]} tone={tone} size={DIAMETER} isRound />;
  }
  return (
    <View style={[styles.badge, isHighlighted && styles.highlighted]}>
      <AppText
        variant="chip"
        color={isHighlighted ? "onFill" : "textSecondary"}
        isNumeric
        maxFontSizeMultiplier={1.2}
      >
        {stop.number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  highlighted: { backgroundColor: colors.accentFill },
}));
