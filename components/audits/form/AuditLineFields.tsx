import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText, Input, Stepper } from "@/components/ui";
import { MAX_PRODUCT_FACINGS } from "@/constants/audits";
import { sizes, spacing } from "@/constants/theme";
import { parseFacings } from "@/utils/audit-form";

import type { AuditControl } from "./audit-control";
import { CheckRow } from "./CheckRow";
import { YesNoToggle } from "./YesNoToggle";

interface AuditLineFieldsProps {
  control: AuditControl;
  index: number;
  name: string;
}

/** A change of a product's facings also revalidates the category's total. */
const rules = { deps: "categoryFacings" } as const;

export function AuditLineFields({ control, index, name }: AuditLineFieldsProps): ReactElement {
  const stock = useController({ control, name: `lines.${index}.inStock`, rules });
  const { field: facings, fieldState: facingsState } = useController({
    control,
    name: `lines.${index}.facings`,
    rules,
  });
  const { field: price, fieldState: priceState } = useController({
    control,
    name: `lines.${index}.shelfPrice`,
  });
  const isInStock = stock.field.value;
  const error = isInStock ? (priceState.error ?? facingsState.error) : stock.fieldState.error;
  const facingCount = parseFacings(facings.value);
  return (
    <CheckRow
      title={name}
      errorMessage={error?.message}
      toggle={
        <YesNoToggle
          label={`Stock of ${name}`}
          yesLabel="In stock"
          noLabel="Out"
          value={isInStock}
          onChange={stock.field.onChange}
        />
      }
    >
      {isInStock && (
        <View style={styles.fields}>
          <View style={[styles.field, styles.price]}>
            <AppText variant="caption">Shelf price</AppText>
            <Input
              aria-label={`Shelf price of ${name}`}
              placeholder="Optional"
              inputMode="decimal"
              selectTextOnFocus

              value={price.value}
              onChangeText={price.onChange}
              onBlur={price.onBlur}
              isInvalid={priceState.invalid}
              containerStyle={styles.priceBox}
              style={styles.priceText}
            />
          </View>
          <View style={styles.field}>
            <AppText variant="caption">Facings</AppText>
            <Stepper
              label={`Facings of ${name}`}

              text={facings.value}
              onChangeText={facings.onChange}
              onBlur={facings.onBlur}
              isInvalid={facingsState.invalid}
              decrement={{
                icon: "minus",
                label: `Fewer facings of ${name}`,
                isDisabled: facingCount === 0,
                onPress: () => facings.onChange(String(facingCount - 1)),
              }}
              increment={{
                icon: "plus",
                label: `More facings of ${name}`,
                isDisabled: facingCount === MAX_PRODUCT_FACINGS,
                onPress: () => facings.onChange(String(facingCount + 1)),
              }}
            />
          </View>
        </View>
      )}
    </CheckRow>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  field: { gap: 2 },
  price: { flex: 1, minWidth: 104, maxWidth: 160 },
  priceBox: { minHeight: sizes.touchTarget },
  priceText: { paddingVertical: spacing.sm },
});
