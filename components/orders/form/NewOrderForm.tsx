import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { Banner } from "@/components/ui";
import { useOrderActions } from "@/hooks/orders/use-order-actions";
import { useOrderHistory } from "@/hooks/orders/use-order-history";
import { getNewOrderDraftKey } from "@/hooks/orders/use-unfinished-orders";
import { useRecord } from "@/hooks/records/use-record";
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
  const { record: client, ...clientState } = useRecord("clients", clientId);
  const visits = useRecords("visits");
  const products = useRecords("products");
  const history = useOrderHistory(clientId);
  const { createOrder } = useOrderActions();
  const visit = visits.records.find((it) =>
    visitId ? it.id === visitId : it.clientId === clientId && it.status === "in_progress",
  );
  // A visit keeps its client's name after the client has left the member's scope.
  const clientName = client?.name ?? visit?.clientName;

  if (clientName === undefined) return <RecordPlaceholder title={TITLE} {...clientState} />;
  if (history.isLoading || visits.isLoading || products.isLoading) {
    return <RecordPlaceholder title={TITLE} {...products} />;
  }

  const { lastOrder, boughtProductIds } = history;
  const suggested = suggestLines(productIds, lastOrder, products.recordsById);
  const { lines, unavailableNames } =
    isRepeat && lastOrder ? repeatOrder(lastOrder, products.recordsById) : suggested;
  const target = { clientId, clientName, visitId: visitId ?? visit?.id ?? null };
  return (
    <OrderForm
      title={TITLE}
      clientId={clientId}
      clientName={clientName}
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
