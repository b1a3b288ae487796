import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";
import { useInputBoxStyles } from "./input-box-styles";

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  const boxStyles = useInputBoxStyles();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          variant="plain"
          color="placeholder"
          onPress={() => setIsVisible(!isVisible)}
          style={boxStyles.endButton}
        />
      }
    />
  );
}
