import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import { radius, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

const MAX_SHOWN_COUNT = 99;

/** A count on the corner of a tab's icon. Renders nothing for 0. */
export function TabBadge({ count, label }: { count: number; label: string }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={label} style={styles.badge}>
      <AppText variant="chip" color="onFill" allowFontScaling={false} style={styles.text}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: 5,
    left: "50%",
    marginLeft: 5,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  text: { fontSize: 11, lineHeight: 18 },
}));
