import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { spacing } from "@/constants/theme";

import { ListRow } from "./ListRow";

/** A ListRow as the first line of a Card, without the padding that rows have between them. */
export function CardHeader(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <View style={{ marginVertical: -spacing.md }}>
      <ListRow {...props} />
    </View>
  );
}
