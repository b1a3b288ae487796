import type { ReactElement, Ref } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui";
import { MAX_QTY } from "@/constants/orders";
import { fonts, radius, sizes } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";
import { parseQty } from "@/utils/order-form";

const MAX_FONT_SCALE = 2;
const DIGIT_WIDTH = 11;

interface QuantityStepperProps {
  /** The product's name, which completes each control's accessible name. */
  name: string;
  qtyText: string;
  onChangeText: (qtyText: string) => void;
  /** Called for a step below 1, and when the field loses the focus while it is blank. */
  onRemove: () => void;
  inputRef: Ref<TextInput>;
}

export function QuantityStepper({
  name,
  qtyText,
  onChangeText,
  onRemove,
  inputRef,
}: QuantityStepperProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { qty = 0, errorMessage } = parseQty(qtyText);
  const isBlank = qtyText.trim() === "";
  const isRemoval = !isBlank && qty <= 1;
  return (
    <View style={[styles.stepper, errorMessage !== undefined && styles.invalid]}>
      <IconButton
        icon={isRemoval ? "trash-can-outline" : "minus"}
        label={isRemoval ? `Remove ${name}` : `Fewer ${name}`}
        variant="plain"
        isDisabled={isBlank}
        onPress={() => (isRemoval ? onRemove() : onChangeText(String(qty - 1)))}
      />
      <TextInput
        ref={inputRef}
        aria-label={`Quantity of ${name}`}
        value={qtyText}
        onChangeText={onChangeText}
        onBlur={() => isBlank && onRemove()}
        placeholder="0"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.brand}
        inputMode="numeric"
        maxLength={8}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width: Math.max(4, qtyText.length) * DIGIT_WIDTH * fontScale }]}
      />
      <IconButton
        icon="plus"
        label={isBlank ? `Add ${name}` : `More ${name}`}
        variant="plain"
        color={isBlank ? "accent" : "text"}
        isDisabled={qty === MAX_QTY || errorMessage !== undefined}
        onPress={() => onChangeText(String(qty + 1))}
      />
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
