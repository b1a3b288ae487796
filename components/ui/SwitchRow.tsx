import type { ReactElement } from "react";
import { Switch } from "react-native";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  description?: string;
  icon?: IconName;
}

export function SwitchRow({
  label,
  isOn,
  onChange,
  description,
  icon,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={isOn}
          onValueChange={onChange}
          hitSlop={spacing.md}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.inputBorder, true: colors.accentFill }}
        />
      }
    />
  );
}
