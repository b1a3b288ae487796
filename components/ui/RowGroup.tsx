import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/theme";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of rows with a divider between each two children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
});
