import type { ReactElement } from "react";

import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { Button } from "./Button";
import type { IconName } from "./Icon";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Pass it as a screen's `floatingAction`, which positions it and pads the content under it. */
export function FloatingButton({
  label,
  onPress,
  icon = "plus",
}: FloatingButtonProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Button
      label={label}
      icon={icon}
      onPress={onPress}
      style={{ borderRadius: radius.pill, paddingRight: spacing.xl, boxShadow: shadows.floating }}
    />
  );
}
