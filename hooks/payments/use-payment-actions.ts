import type { EntryTarget } from "@/hooks/clients/use-entry-target";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { Payment } from "@/types/entities";
import type { PaymentFields } from "@/utils/payment-form";

/** Each action confirms itself or shows its failure. */
interface PaymentActions {
  /** Resolves to the new payment's id, or to null if it was not saved. */
  recordPayment(target: EntryTarget, fields: PaymentFields): Promise<string | null>;
  /** Replaces a payment that the server refused. It keeps its id and its entry time. */
  correctPayment(payment: Payment, fields: PaymentFields): Promise<boolean>;
  voidPayment(payment: Payment, reason: string): Promise<boolean>;
}

export function usePaymentActions(): PaymentActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const { createUuid } = useAdapters();
  const companyTime = useCompanyTime();
  const { formatMoney } = useFormatters();
  const reportSave = useSaveFeedback();

  function describePayment({ clientName, amount }: Payment): string {
    return `${clientName} · ${formatMoney(amount)}`;
  }

  function queuePayment(record: Payment): Promise<boolean> {
    const { id, clientId, visitId, amount, method, reference, photoUrl, enteredAt } = record;
    const correctionRoute = `/payments/${id}/correct`;
    const write = outbox.create({
      entity: "payments",
      label: { title: "Payment", detail: describePayment(record), correctionRoute },
      enteredAt,
      payload: { id, clientId, visitId, amount, method, reference, photoUrl },
      record,
    });
    return reportSave(write, "Payment recorded");
  }

  async function recordPayment(target: EntryTarget, fields: PaymentFields): Promise<string | null> {
    const enteredAt = outbox.getEntryTime();
    const record: Payment = {
      ...target,
      ...fields,
      id: createUuid(),
      revision: 0,
      memberId: member.id,
      enteredAt,
      receivedAt: enteredAt,
      date: companyTime.getDate(enteredAt),
      status: "recorded",
      voidedBy: null,
      voidedAt: null,
      voidReason: null,
    };
    return (await queuePayment(record)) ? record.id : null;
  }

  function voidPayment(payment: Payment, reason: string): Promise<boolean> {
    const { id } = payment;
    const voidedAt = outbox.getEntryTime();
    const fields = { status: "voided", voidReason: reason, voidedBy: member.id, voidedAt };
    const write = outbox.runAction({
      entity: "payments",
      label: { title: "Voided payment", detail: describePayment(payment) },
      enteredAt: voidedAt,
      path: `/payments/${id}/void`,
      payload: { reason },
      recordId: id,
      changes: [{ entity: "payments", id, op: "update", fields }],
    });
    return reportSave(write, "Payment voided");
  }

  return {
    recordPayment,
    correctPayment: (payment, fields) => queuePayment({ ...payment, ...fields }),
    voidPayment,
  };
}
