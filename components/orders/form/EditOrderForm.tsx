import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";

import { DeleteButton } from "@/components/forms/DeleteButton";
import { Banner } from "@/components/ui";
import { useDraft } from "@/hooks/forms/use-draft";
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
  // Read once, because saving changes both conditions before the screen has closed.
  const [isEditable] = useState(order.status === "draft" || isCorrectable);

  if (!isEditable) return <Redirect href={`/orders/${order.id}`} />;
  return (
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
          <DeleteButton
            noun="draft"
            message={`The draft for ${order.clientName} will be gone for good.`}
            onDelete={() => deleteDraft(order)}
            onDeleted={clearDraft}
          />
        )
      }
      onSave={(values, status) => updateOrder(order, values, status)}
    />
  );
}
