import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

import { Checkbox } from "./Checkbox";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import type { Option } from "./option";
import { Touchable } from "./Touchable";

interface OptionRowProps {
  option: Option;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps): ReactElement {
  if (role === "checkbox") {
    return (
      <Checkbox
        label={option.label}
        description={option.description}
        isChecked={isSelected}
        onChange={onPress}
      />
    );
  }
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <ListRow title={option.label} subtitle={option.description} icon={option.icon} />
      </View>
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "accent" : "placeholder"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
