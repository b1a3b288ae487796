import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View, type TextInput } from "react-native";

import { AppText, FieldError, Input } from "@/components/ui";
import { STOCK_STATES } from "@/constants/distributors";
import { fonts, spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import type { Product, StockLevel } from "@/types/entities";
import { getExpectedQty, getVariance } from "@/utils/stock";
import { parseCountedQty } from "@/utils/stock-count-form";

import { VarianceChip } from "./VarianceChip";

interface CountRowProps {
  product: Product;
  level: StockLevel | undefined;
  text: string;
  onChangeText: (text: string) => void;
  isFocusRequested: boolean;
  onFocus: () => void;
}

export function CountRow(props: CountRowProps): ReactElement {
  const { product, level, text, onChangeText, isFocusRequested, onFocus } = props;
  const { formatNumber } = useFormatters();
  const { isStacked } = useLayout();
  const inputRef = useRef<TextInput | null | undefined>(null);
  const { qty, errorMessage } = parseCountedQty(text);
  const expectedQty = getExpectedQty(level);
  const unknownText = level ? STOCK_STATES.countNeeded.label : "Not counted before";

  useEffect(() => {
    if (isFocusRequested) inputRef.current?.focus();
  }, [isFocusRequested]);

  return (
    <View role="group" aria-label={product.name} style={styles.row}>
      <View style={[styles.line, !isStacked && styles.sideBySide]}>
        <View style={[styles.text, !isStacked && styles.flexible]}>
          <AppText variant="rowTitle">{product.name}</AppText>
          <View style={styles.details}>
            <AppText variant="caption" isNumeric>
              {expectedQty === null ? unknownText : `Expected ${formatNumber(expectedQty)}`}
            </AppText>
            {qty !== undefined && <VarianceChip variance={getVariance({ qty, expectedQty })} />}
          </View>
        </View>
        <Input
          inputRef={(input) => {
            inputRef.current = input;
          }}
          aria-label={`Count of ${product.name}`}
          value={text}
          onChangeText={onChangeText}
          onFocus={onFocus}
          placeholder="–"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={8}
          selectTextOnFocus
          isInvalid={errorMessage !== undefined}
          containerStyle={!isStacked && styles.box}
          style={styles.input}
        />
      </View>
      <FieldError message={errorMessage} align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  line: { gap: spacing.sm },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  text: { gap: 2 },
  flexible: { flex: 1 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    // The height of the chip, so that typing does not move the rows below.
    minHeight: 26,
  },
  box: { width: 92, paddingHorizontal: spacing.xs },
  input: { textAlign: "center", fontFamily: fonts.bold, fontVariant: ["tabular-nums"] },
});
