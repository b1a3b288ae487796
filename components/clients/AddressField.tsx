import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText, Icon, RowGroup, TextField, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useAddressSuggestions } from "@/hooks/clients/use-address-suggestions";
import type { ClientFields, ClientFormValues } from "@/utils/client-form";

interface AddressFieldProps {
  form: UseFormReturn<ClientFormValues, unknown, ClientFields>;
}

export function AddressField({ form }: AddressFieldProps): ReactElement {
  const { control, setValue, setFocus } = form;
  const address = useWatch({ control, name: "address" });
  const [chosenAddress, setChosenAddress] = useState(address);
  const suggestions = useAddressSuggestions(address === chosenAddress ? "" : address);

  function chooseAddress(suggestion: string): void {
    setChosenAddress(suggestion);
    setValue("address", suggestion, { shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Number, street and town"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("contactName")}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              aria-label={`Use ${suggestion}`}
              onPress={() => chooseAddress(suggestion)}
              style={styles.suggestion}
            >
              <Icon name="map-marker-outline" size={20} color="placeholder" />
              <AppText style={styles.text}>{suggestion}</AppText>
            </Touchable>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
