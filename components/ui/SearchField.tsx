import type { ReactElement, ReactNode } from "react";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/theme/use-theme";

import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** Replaces the border with a shadow, for use over a map. */
  isFloating?: boolean;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchField({
  isFloating = false,
  trailing,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <Input
      {...inputProps}
      role="searchbox"
      aria-label={inputProps.placeholder}
      icon="magnify"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.4}
      containerStyle={[
        { paddingRight: spacing.xs },
        isFloating && { borderColor: colors.card, boxShadow: shadows.floating },
      ]}
      trailing={
        <>
          {inputProps.value !== "" && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              color="placeholder"
              onPress={() => inputProps.onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
