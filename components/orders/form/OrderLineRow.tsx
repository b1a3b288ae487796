import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { useStore } from "zustand";

import { AppText, FieldError, StatusChip, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { findLine, type OrderFormStore } from "@/hooks/orders/order-form-store";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import type { StockLevel } from "@/types/entities";
import { type FormLine, type OfferedProduct, parseQty } from "@/utils/order-form";
import { calculateLineTotal } from "@/utils/order-totals";
import { describeTax } from "@/utils/orders";

import { QuantityStepper } from "./QuantityStepper";
import { StockNote } from "./SupplierStock";

interface OrderLineRowProps {
  store: OrderFormStore;
  product: OfferedProduct;
  /** The last known stock at the order's distributor. */
  stockLevel: StockLevel | undefined;
  isTakenFromStock: boolean;
  onEditDiscount: (line: FormLine) => void;
}

/** A product of the catalog, with its line if it is in the order. */
export function OrderLineRow(props: OrderLineRowProps): ReactElement {
  const { store, product, stockLevel, isTakenFromStock, onEditDiscount } = props;
  const formatters = useFormatters();
  const { isStacked } = useLayout();
  const { productId } = product;
  const line = useStore(store, (state) => findLine(state, productId));
  const isFocusRequested = useStore(store, (state) => state.focusProductId === productId);
  const inputRef = useRef<TextInput>(null);
  const { name, unitPrice, taxPct } = line ?? product;
  const { qty, errorMessage } = parseQty(line?.qtyText ?? "");
  const discountLabel =
    line && Number(line.discountPct) > 0 && `${formatters.formatPercent(line.discountPct)} off`;

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current?.focus();
    store.setState({ focusProductId: null });
  }, [isFocusRequested, store]);

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.line}>
        <AppText variant="rowTitle" style={isStacked ? styles.stackedName : styles.name}>
          {name}
        </AppText>
        {line && qty ? (
          <AppText variant="rowTitle" isNumeric style={styles.end}>
            {formatters.formatMoney(calculateLineTotal({ ...line, qty }))}
          </AppText>
        ) : null}
      </View>
      {stockLevel && (
        <StockNote level={stockLevel} requiredQty={isTakenFromStock ? (qty ?? 0) : 0} />
      )}
      <View style={[styles.line, styles.centered]}>
        <AppText variant="caption" style={styles.price}>
          {`${formatters.formatMoney(unitPrice)} · ${describeTax(taxPct, formatters)}`}
        </AppText>
        <View style={[styles.line, styles.centered, styles.end]}>
          {line && (
            <Touchable
              aria-label={`Discount on ${name}: ${discountLabel || "none"}`}
              onPress={() => onEditDiscount(line)}
              style={styles.discount}
            >
              <StatusChip
                label={discountLabel || "Discount"}
                tone={discountLabel ? "success" : "neutral"}
              />
            </Touchable>
          )}
          <QuantityStepper
            name={name}
            qtyText={line?.qtyText ?? ""}
            onChangeText={(qtyText) => store.getState().setQtyText(product, qtyText)}
            onRemove={() => line && store.getState().removeLine(productId)}
            inputRef={inputRef}
          />
        </View>
      </View>
      <FieldError message={errorMessage} align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, maxWidth: "100%" },
  centered: { alignItems: "center" },
  name: { flex: 1, minWidth: "50%" },
  stackedName: { width: "100%" },
  price: { flex: 1, minWidth: 88 },
  end: { marginLeft: "auto" },
  discount: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
