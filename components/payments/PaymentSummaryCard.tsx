import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, Card, TintedIcon } from "@/components/ui";
import { PAYMENT_METHODS } from "@/constants/payments";
import { spacing } from "@/constants/theme";
import type { Payment } from "@/types/entities";
import { describeMethod } from "@/utils/payments";

import { PaymentAmount } from "./PaymentAmount";

export function PaymentSummaryCard({ payment }: { payment: Payment }): ReactElement {
  const { id, amount, method, reference } = payment;
  const isVoided = payment.status === "voided";
  return (
    <Card style={styles.card}>
      <TintedIcon
        name={PAYMENT_METHODS[method].icon}
        tone={isVoided ? "neutral" : "success"}
        size={56}
      />
      <View style={styles.text}>
        <PaymentAmount variant="title" amount={amount} isVoided={isVoided} />
        <AppText color="textSecondary" align="center" selectable>
          {describeMethod(method, reference)}
        </AppText>
      </View>
      <UnsentChip id={id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: spacing.xl },
  text: { alignItems: "center", gap: 2 },
});
