import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";

/** Gives each child an equal width, and stacks the children at large font scales. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View style={{ flexDirection: isStacked ? "column" : "row", gap: spacing.sm }}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && { flex: 1 }}>{child}</View>,
      )}
    </View>
  );
}
