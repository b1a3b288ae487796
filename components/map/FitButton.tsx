import type { ReactElement } from "react";

import { IconButton } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface FitButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** The height that a sheet covers at the bottom of the button's parent. */
  bottomInset?: number;
}

/** Floats in the bottom right corner of its parent, over an AppMap. */
export function FitButton({ label, onPress, bottomInset = 0 }: FitButtonProps): ReactElement {
  return (
    <IconButton
      icon="fit-to-screen-outline"
      variant="floating"
      label={label}
      onPress={onPress}
      style={{ position: "absolute", right: spacing.lg, bottom: bottomInset + spacing.lg }}
    />
  );
}
