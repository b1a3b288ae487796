import type { ReactElement } from "react";
import { View } from "react-native";

import { tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { Icon, type IconName } from "./Icon";

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function TintedIcon({
  name,
  tone = "accent",
  size = 40,
  isRound = false,
}: TintedIconProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: colors[background],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}
