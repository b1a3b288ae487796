import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";

import { Banner, ConfirmSheet, IconButton } from "@/components/ui";
import { useDraft } from "@/hooks/forms/use-draft";
import { goBack } from "@/hooks/navigation/go-back";
import { useOrderActions } from "@/hooks/orders/use-order-actions";
import { useOrderHistory } from "@/hooks/orders/use-order-history";
import { useIsCorrectable, useRefusal } from "@/hooks/sync/use-refusal";
import type { Order } from "@/types/entities";
import { getOrderFormValues } from "@/utils/order-form";

import { OrderForm } from "./OrderForm";

/** Edits a draft, or corrects an order that the server refused. */
export function EditOrderForm({ order }: { order: Order }): ReactElement {
  const draftKey = `order/${order.id}`;
  const refusal = useRefusal(order.id);
  const isCorrectable = useIsCorrectable(order.id);
  const { boughtProductIds } = useOrderHistory(order.clientId);
  const { updateOrder, deleteDraft } = useOrderActions();
  const { clearDraft } = useDraft(draftKey);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  // Read once, because saving changes both conditions before the screen has closed.
  const [isEditable] = useState(order.status === "draft" || isCorrectable);

  async function confirmDeletion(): Promise<void> {
    setIsDeleteOpen(false);
    if (!(await deleteDraft(order))) return;
    clearDraft();
    goBack();
  }

  if (!isEditable) return <Redirect href={`/orders/${order.id}`} />;
  return (
    <>
      <OrderForm
        title={refusal ? "Correct order" : "Draft order"}
        clientId={order.clientId}
        clientName={order.clientName}
        draftKey={draftKey}
        initialValues={getOrderFormValues(order)}
        boughtProductIds={boughtProductIds}
        notice={refusal ? <Banner tone="danger" message={refusal} /> : null}
        actions={
          order.status === "draft" && (
            <IconButton
              icon="trash-can-outline"
              label="Delete draft"
              onPress={() => setIsDeleteOpen(true)}
            />
          )
        }
        onSave={(values, status) => updateOrder(order, values, status)}
      />
      <ConfirmSheet
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        title="Delete this draft?"
        message={`The draft for ${order.clientName} will be gone for good.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
