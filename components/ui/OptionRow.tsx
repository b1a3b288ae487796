import type { ReactElement } from "react";

import { Checkbox } from "./Checkbox";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";
import type { Option } from "./option";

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
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        trailing={
          <Icon
            name={isSelected ? "radiobox-marked" : "radiobox-blank"}
            color={isSelected ? "accent" : "placeholder"}
          />
        }
      />
    </Touchable>
  );
}
