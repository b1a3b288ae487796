import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

/** A labelled action that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  // The negative margin keeps the 44-point target from adding to the header's height.
  action: { marginVertical: -10 },
});
