import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { CreditLimitWarning } from "@/components/balances/CreditLimitWarning";
import { OrderTotalRows } from "@/components/orders/OrderTotalRows";
import { Banner, Button, KeyboardAwareFooter } from "@/components/ui";
import { spacing } from "@/constants/theme";
import type { OrderFormStore } from "@/hooks/orders/order-form-store";
import { useLayout } from "@/hooks/theme/use-layout";
import { useFormatters } from "@/hooks/use-company-time";
import { findOrderFormError, type OwnerStatus, toLineInputs } from "@/utils/order-form";
import { calculateTotals } from "@/utils/order-totals";

interface OrderFormFooterProps {
  clientId: string;
  store: OrderFormStore;
  /** The status of the last attempt to save. Its error shows until it is fixed. */
  attemptedStatus: OwnerStatus | null;
  isSaving: boolean;
  onSave: (status: OwnerStatus) => void;
}

function LiveTotals({ store, isBrief }: { store: OrderFormStore; isBrief: boolean }): ReactElement {
  const lines = useStore(store, (state) => state.lines);
  return <OrderTotalRows totals={calculateTotals(toLineInputs(lines))} isBrief={isBrief} />;
}

function LiveCreditWarning({
  clientId,
  store,
}: Pick<OrderFormFooterProps, "clientId" | "store">): ReactElement {
  const total = useStore(store, ({ lines }) => calculateTotals(toLineInputs(lines)).total);
  return <CreditLimitWarning clientId={clientId} orderTotal={total} />;
}

export function OrderFormFooter({
  clientId,
  store,
  attemptedStatus,
  isSaving,
  onSave,
}: OrderFormFooterProps): ReactElement {
  const formatters = useFormatters();
  const { isShort, isStacked } = useLayout();

  const errorMessage = useStore(
    store,
    (values) => attemptedStatus && findOrderFormError(values, attemptedStatus, formatters)?.message,
  );

  return (
    <KeyboardAwareFooter summary={<LiveTotals store={store} isBrief />}>
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <LiveCreditWarning clientId={clientId} store={store} />
      )}
      <LiveTotals store={store} isBrief={isShort || isStacked} />
      <View style={isStacked ? styles.column : styles.row}>
        <Button
          label="Save draft"
          variant="secondary"
          isDisabled={isSaving}
          onPress={() => onSave("draft")}
        />
        <Button
          label="Submit order"
          isDisabled={isSaving}
          style={!isStacked && styles.main}
          onPress={() => onSave("submitted")}
        />
      </View>
    </KeyboardAwareFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  column: { gap: spacing.sm },
  main: { flex: 1 },
});
