import { PAYMENT_METHODS } from "@/constants/payments";
import type { Payment, Schemas } from "@/types/entities";

import { sumMoney } from "./money";
import { matchesTeamFilters, type TeamFilters } from "./team-filters";

export interface PaymentFilters extends TeamFilters {
  clientId?: string;
  visitId?: string;
}

export type CollectionTotals = Schemas["CollectionTotals"];

export function matchesPaymentFilters(payment: Payment, filters: PaymentFilters): boolean {
  const { clientId = payment.clientId, visitId = payment.visitId } = filters;
  return (
    payment.clientId === clientId &&
    payment.visitId === visitId &&
    matchesTeamFilters(payment, filters)
  );
}

/** A record has revision 0 until the server has accepted it. */
export function isSent({ revision }: Payment): boolean {
  return revision > 0;
}

/** Derived from the id, so that a receipt issued offline already has its final number. */
export function getReceiptNumber({ id }: Pick<Payment, "id">): string {
  return id.slice(0, 8).toUpperCase();
}

/** "Cash", or "Cheque 004512". */
export function describeMethod(method: Payment["method"], reference: string | null): string {
  return [PAYMENT_METHODS[method].label, reference].filter(Boolean).join(" ");
}

/** Voided payments do not count. */
export function sumCollections(payments: readonly Payment[]): CollectionTotals {
  const recorded = payments.filter(({ status }) => status === "recorded");
  const sumMethod = (method: Payment["method"]): string =>
    sumMoney(recorded.filter((it) => it.method === method).map(({ amount }) => amount));
  return {
    paymentCount: recorded.length,
    total: sumMoney(recorded.map(({ amount }) => amount)),
    cash: sumMethod("cash"),
    cheque: sumMethod("cheque"),
    transfer: sumMethod("transfer"),
  };
}
