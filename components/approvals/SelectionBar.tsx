import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText, IconButton, TextButton } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { Selection } from "@/hooks/approvals/use-selection";
import { createThemedStyles } from "@/hooks/theme/use-theme";

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  itemCount: number;
  /** The buttons that act on the selection. */
  children: ReactNode;
}

/** Sits under a list while its selection mode is active. */
export function SelectionBar<Item>({
  selection,
  itemCount,
  children,
}: SelectionBarProps<Item>): ReactElement {
  const styles = useStyles();
  const selectedCount = selection.selectedItems.length;
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <View style={styles.status}>
        <IconButton
          icon="close"
          label="Stop selecting"
          variant="plain"
          onPress={selection.stop}
          style={styles.closeButton}
        />
        <AppText variant="rowTitle" aria-live="polite" style={styles.count}>
          {selectedCount} selected
        </AppText>
        {selectedCount < itemCount ? (
          <TextButton label="Select all" onPress={selection.selectAll} />
        ) : (
          <TextButton label="Select none" onPress={selection.selectNone} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  status: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.xs },
  closeButton: { marginLeft: -spacing.md },
  count: { flex: 1 },
}));
