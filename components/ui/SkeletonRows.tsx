import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "@/constants/theme";

import { RowGroup } from "./RowGroup";
import { Skeleton } from "./Skeleton";

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radius.tile} />
            <View style={styles.text}>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
