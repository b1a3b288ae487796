import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TintedIcon } from "./TintedIcon";
import { Touchable } from "./Touchable";

/** On a narrow phone, a wide `trailing` moves under a longer title. */
const MAX_SHORT_TITLE_LENGTH = 24;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shorthand for a `leading` TintedIcon, which is left out at large font scales. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A chip or a value that is part of the row. Without it, a pressable row shows a chevron. */
  trailing?: ReactNode;
  /** A button beside the row, outside the row's own touch target. */
  action?: ReactNode;
  /** Moves `action` under the text on a narrow phone. */
  hasWideAction?: boolean;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Set to false when something else ends the row, such as a drag handle. */
  hasChevron?: boolean;
  "aria-label"?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  hasWideAction = false,
  children,
  onPress,
  hasChevron = true,
  "aria-label": ariaLabel,
}: ListRowProps): ReactElement {
  const { isNarrow, isStacked } = useLayout();
  const isActionBelow = isStacked || (hasWideAction && isNarrow);
  const canWrapTrailing = isNarrow && Boolean(trailing) && title.length > MAX_SHORT_TITLE_LENGTH;
  const content = (
    <>
      {icon && !isStacked ? <TintedIcon name={icon} tone={tone} /> : leading}
      <View style={[styles.body, canWrapTrailing && styles.wrappingBody]}>
        <View style={[styles.text, canWrapTrailing && styles.wideText]}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          {children}
          {isStacked && trailing}
        </View>
        {!isStacked && trailing ? (
          <View style={[styles.trailing, canWrapTrailing && styles.wideTrailing]}>{trailing}</View>
        ) : null}
      </View>
      {onPress && hasChevron && !trailing && !action && (
        <Icon name="chevron-right" size={20} color="placeholder" />
      )}
    </>
  );
  return (
    <View style={[styles.row, !isActionBelow && styles.sideBySide]}>
      {onPress ? (
        <Touchable aria-label={ariaLabel} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={isActionBelow && styles.stackedAction}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center", columnGap: spacing.md },
  wrappingBody: { flexWrap: "wrap", rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  wideText: { flexBasis: 150 },
  trailing: { maxWidth: "45%", alignItems: "flex-end", gap: spacing.xs },
  wideTrailing: { maxWidth: "100%", alignItems: "flex-start" },
  stackedAction: { paddingBottom: spacing.md },
});
