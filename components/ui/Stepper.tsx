import type { ComponentProps, ReactElement, Ref } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";

import { fonts, radius, sizes } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";

import { IconButton } from "./IconButton";

const MAX_FONT_SCALE = 2;
const DIGIT_WIDTH = 11;

type StepButtonProps = Omit<ComponentProps<typeof IconButton>, "variant">;

interface StepperProps {
  /** The accessible name of the text box. */
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  decrement: StepButtonProps;
  increment: StepButtonProps;
  isInvalid: boolean;
  inputRef?: Ref<TextInput>;
}

/** A whole number that can be typed or stepped. */
export function Stepper({
  label,
  text,
  decrement,
  increment,
  isInvalid,
  inputRef,
  ...inputProps
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton {...decrement} variant="plain" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        value={text}
        placeholder="0"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.brand}
        inputMode="numeric"
        maxLength={8}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width: Math.max(4, text.length) * DIGIT_WIDTH * fontScale }]}
      />
      <IconButton {...increment} variant="plain" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  invalid: { backgroundColor: colors.dangerTint },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: "center",
    fontFamily: fonts.bold,
    fontSize: 16,
    fontVariant: ["tabular-nums"],
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
