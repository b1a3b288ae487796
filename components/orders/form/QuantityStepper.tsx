import type { ReactElement, Ref } from "react";
import type { TextInput } from "react-native";

import { Stepper } from "@/components/ui";
import { MAX_QTY } from "@/constants/orders";
import { parseQty } from "@/utils/order-form";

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
  const { qty = 0, errorMessage } = parseQty(qtyText);
  const isBlank = qtyText.trim() === "";
  const isRemoval = !isBlank && qty <= 1;
  return (
    <Stepper
      label={`Quantity of ${name}`}
      inputRef={inputRef}
      text={qtyText}
      onChangeText={onChangeText}
      onBlur={() => isBlank && onRemove()}
      isInvalid={errorMessage !== undefined}
      decrement={{
        icon: isRemoval ? "trash-can-outline" : "minus",
        label: isRemoval ? `Remove ${name}` : `Fewer ${name}`,
        isDisabled: isBlank,
        onPress: () => (isRemoval ? onRemove() : onChangeText(String(qty - 1))),
      }}
      increment={{
        icon: "plus",
        label: isBlank ? `Add ${name}` : `More ${name}`,
        color: isBlank ? "accent" : "text",
        isDisabled: qty === MAX_QTY || errorMessage !== undefined,
        onPress: () => onChangeText(String(qty + 1)),
      }}
    />
  );
}
