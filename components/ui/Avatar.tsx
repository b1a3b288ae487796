import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, tones, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";
import { getInitials } from "@/utils/initials";

import { AppText } from "./AppText";

const AVATAR_TONES: readonly Tone[] = ["accent", "info", "success", "warning"];

function getToneForName(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? "accent";
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = 44,
  tone = getToneForName(name),
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: colors[background],
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <AppText
        variant="button"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
