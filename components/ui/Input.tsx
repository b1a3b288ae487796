import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { fonts, spacing } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";

import { Icon, type IconName } from "./Icon";
import { useInputBoxStyles } from "./input-box-styles";
import { IsInSheetContext } from "./sheet-context";

export interface InputProps extends TextInputProps {
  icon?: IconName;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  inputRef?: (input: TextInput | null | undefined) => void;
}

/** The bare text box. Forms use TextField, which adds the label and the error. */
export function Input({
  icon,
  trailing,
  isInvalid = false,
  containerStyle,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const InputComponent = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        boxStyles.box,
        containerStyle,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={20} color="placeholder" />}
      <InputComponent
        ref={inputRef}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        // The default blurs the input, which closes the keyboard before the next field has focus.
        submitBehavior={inputProps.returnKeyType === "next" ? "submit" : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: "top" },
}));
