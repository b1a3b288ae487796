import { useFindDistributor } from "@/hooks/distributors/use-find-distributor";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { ItemLabel } from "@/services/outbox/outbox-item";
import type { Order, UpdatePayload } from "@/types/entities";
import { getSupplyRoute } from "@/utils/order-channel";
import {
  getOrderFormValues,
  type OrderFormValues,
  type OrderLineInput,
  type OwnerStatus,
  toLineInputs,
} from "@/utils/order-form";
import { calculateLineTotal, calculateTotals, type OrderTotals } from "@/utils/order-totals";

type OrderTarget = Pick<Order, "clientId" | "clientName" | "visitId">;

/** Each action confirms itself or shows its failure, and resolves to whether it was saved. */
interface OrderActions {
  createOrder(target: OrderTarget, values: OrderFormValues, status: OwnerStatus): Promise<boolean>;
  /** Edits or submits a draft, or corrects an order that the server refused. */
  updateOrder(order: Order, values: OrderFormValues, status: OwnerStatus): Promise<boolean>;
  deleteDraft(order: Order): Promise<boolean>;
}

const SAVE_MESSAGES: Record<OwnerStatus, string> = {
  draft: "Draft saved",
  submitted: "Order submitted",
};

function deriveAmounts(inputs: OrderLineInput[]): OrderTotals & Pick<Order, "lines"> {
  return {
    ...calculateTotals(inputs),
    lines: inputs.map((it) => ({ ...it, lineTotal: calculateLineTotal(it), catalogEntry: null })),
  };
}

function getChanges(
  order: Order,
  values: OrderFormValues,
  status: OwnerStatus,
): UpdatePayload<"orders"> {
  const lines = toLineInputs(values.lines);
  const savedLines = toLineInputs(getOrderFormValues(order).lines);
  const note = values.note.trim();
  return {
    ...(JSON.stringify(lines) !== JSON.stringify(savedLines) && { lines }),
    ...(note !== order.note && { note }),
    status,
  };
}

export function useOrderActions(): OrderActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const { getDate } = useCompanyTime();
  const { formatMoney } = useFormatters();
  const reportSave = useSaveFeedback();
  const clients = useRecords("clients").recordsById;
  const findDistributor = useFindDistributor();

  function createLabel(order: Pick<Order, "id" | "status" | "clientName" | "total">): ItemLabel {
    return {
      title: order.status === "draft" ? "Draft order" : "Order",
      detail: `${order.clientName} · ${formatMoney(order.total)}`,
      correctionRoute: `/orders/${order.id}/edit`,
    };
  }

  const createOrder: OrderActions["createOrder"] = (target, values, status) => {
    const { clientName, ...references } = target;
    const lines = toLineInputs(values.lines);
    const payload = { ...references, id: createUuid(), status, lines, note: values.note.trim() };
    const enteredAt = outbox.getEntryTime();
    const route = getSupplyRoute(clients.get(target.clientId));
    const record = {
      ...payload,
      ...route,
      distributorName: findDistributor(route.distributorId)?.name ?? null,
      deliveredAt: null,
      deliveryReceivedAt: null,
      ...deriveAmounts(lines),
      clientName,
      memberId: member.id,
      enteredAt,
      receivedAt: enteredAt,
      orderedAt: enteredAt,
      date: getDate(enteredAt),
      number: null,
      submitReceivedAt: null,
      decisionBy: null,
      decidedAt: null,
      cancelReason: null,
    };
    const label = createLabel(record);
    const write = outbox.create({ entity: "orders", label, enteredAt, payload, record });
    return reportSave(write, SAVE_MESSAGES[status]);
  };

  const updateOrder: OrderActions["updateOrder"] = (order, values, status) => {
    const enteredAt = outbox.getEntryTime();
    const isSubmission = order.status === "draft" && status === "submitted";
    const derivedFields = {
      ...deriveAmounts(toLineInputs(values.lines)),
      ...(isSubmission && { orderedAt: enteredAt, date: getDate(enteredAt) }),
    };
    const write = outbox.update({
      entity: "orders",
      label: createLabel({ ...order, ...derivedFields, status }),
      enteredAt,
      record: order,
      payload: getChanges(order, values, status),
      derivedFields,
      isCorrection: true,
    });
    return reportSave(write, SAVE_MESSAGES[status]);
  };

  function deleteDraft(order: Order): Promise<boolean> {
    const label = { title: "Draft order deleted", detail: order.clientName };
    return reportSave(outbox.delete({ entity: "orders", label, record: order }), "Draft deleted");
  }

  return { createOrder, updateOrder, deleteDraft };
}
