import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { Banner } from "@/components/ui";
import { useEntryTarget } from "@/hooks/clients/use-entry-target";
import { useOrderActions } from "@/hooks/orders/use-order-actions";
import { useOrderHistory } from "@/hooks/orders/use-order-history";
import { getNewOrderDraftKey } from "@/hooks/orders/use-unfinished-orders";
import { useRecords } from "@/hooks/records/use-records";
import { repeatOrder, suggestLines } from "@/utils/order-history";

import { OrderForm } from "./OrderForm";

const TITLE = "New order";

interface NewOrderFormProps {
  clientId: string;
  /** The default is the member's visit in progress at this client. */
  visitId?: string;
  /** Starts from the client's last order. */
  isRepeat: boolean;
  /** Products to add, also to an unfinished order. */
  productIds: readonly string[];
}

function describeUnavailableProducts(names: readonly string[]): string {
  return `No longer sold, so left out: ${names.join("; ")}.`;
}

export function NewOrderForm({
  clientId,
  visitId,
  isRepeat,
  productIds,
}: NewOrderFormProps): ReactElement {
  const { target, ...targetState } = useEntryTarget(clientId, visitId);
  const products = useRecords("products");
  const history = useOrderHistory(clientId);
  const { createOrder } = useOrderActions();

  if (!target) return <RecordPlaceholder title={TITLE} subject="this client" {...targetState} />;
  if (history.isLoading || products.isLoading) {
    return <RecordPlaceholder title={TITLE} subject="the catalog" {...products} />;
  }

  const { lastOrder, boughtProductIds } = history;
  const suggested = suggestLines(productIds, lastOrder, products.recordsById);
  const { lines, unavailableNames } =
    isRepeat && lastOrder ? repeatOrder(lastOrder, products.recordsById) : suggested;
  return (
    <OrderForm
      title={TITLE}
      clientId={clientId}
      clientName={target.clientName}
      draftKey={getNewOrderDraftKey(clientId)}
      initialValues={{ lines, note: "" }}
      addedLines={suggested.lines}
      boughtProductIds={boughtProductIds}
      notice={
        unavailableNames.length > 0 ? (
          <Banner tone="warning" message={describeUnavailableProducts(unavailableNames)} />
        ) : null
      }
      onSave={(values, status) => createOrder(target, values, status)}
    />
  );
}
