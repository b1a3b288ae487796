import type { ReactElement } from "react";
import { View } from "react-native";

import { radius } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/theme/use-theme";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  description?: string;
  icon?: IconName;
}

/** The whole row is the switch, so the touch target is the row and not only the thumb. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  description,
  icon,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.placeholder },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
