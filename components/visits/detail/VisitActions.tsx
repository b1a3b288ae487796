import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AuditTile } from "@/components/audits/AuditTile";
import { openOrderForm } from "@/components/orders/open-order-form";
import { openPaymentForm } from "@/components/payments/open-payment-form";
import { AddPhotoSheet } from "@/components/photos";
import { StockCountTile } from "@/components/stock-counts/StockCountTile";
import { spacing } from "@/constants/theme";
import type { Visit } from "@/types/entities";

import { ActionTile } from "./ActionTile";

/** What the visit's owner can record once it has started. */
export function VisitActions({ visit }: { visit: Visit }): ReactElement {
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  return (
    <>
      <View style={styles.grid}>
        <ActionTile
          icon="cart-plus"
          label="New order"
          onPress={() => openOrderForm({ clientId: visit.clientId, visitId: visit.id })}
        />
        <AuditTile visit={visit} />
        <StockCountTile visit={visit} />
        <ActionTile
          icon="cash-multiple"
          label="Payment"
          onPress={() => openPaymentForm({ clientId: visit.clientId, visitId: visit.id })}
        />
        <ActionTile
          icon="camera-outline"
          label="Add photo"
          onPress={() => setIsAddingPhoto(true)}
        />
      </View>
      <AddPhotoSheet
        isOpen={isAddingPhoto}
        onClose={() => setIsAddingPhoto(false)}
        entity="visits"
        record={visit}
        label={{ title: "Visit photo", detail: visit.clientName }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
