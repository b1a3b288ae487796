import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface RowButtonsProps {
  /** Completes each button's accessible name. */
  name: string;
  isFirst: boolean;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function RowButtons({ name, isFirst, onMoveUp, onRemove }: RowButtonsProps): ReactElement {
  const shared = { variant: "plain", color: "textSecondary" } as const;
  return (
    <View style={styles.buttons}>
      {!isFirst && (
        <IconButton {...shared} icon="arrow-up" label={`Move ${name} up`} onPress={onMoveUp} />
      )}
      <IconButton {...shared} icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: "row",
    marginLeft: "auto",
    marginRight: -spacing.sm,
    marginVertical: -spacing.xs,
  },
});
