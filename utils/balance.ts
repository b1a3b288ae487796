import Big from "big.js";

import type { Client, Payment } from "@/types/entities";

import type { Formatters } from "./formatters";
import { roundMoney, sumMoney } from "./money";
import { isSent } from "./payments";

export interface Balance {
  /** Negative when the client is in credit. */
  amountDue: string;
  orderTotal: string;
  paymentTotal: string;
  lastPaymentDate: string | null;
  creditLimit: string | null;
}

/** The server gives a payment and its client the same revision, in one transaction. */
function isInSummary(payment: Payment, client: Client): boolean {
  return isSent(payment) && payment.revision <= client.revision;
}

/** Combines the client's summary with those of `ownPayments` that it does not include yet. */
export function calculateBalance(client: Client, ownPayments: readonly Payment[]): Balance {
  const ledger = client.summary?.ledger;
  const newPayments = ownPayments.filter(
    (it) => it.clientId === client.id && it.status === "recorded" && !isInSummary(it, client),
  );
  const orderTotal = ledger?.orderTotal ?? "0.00";
  const paymentTotal = sumMoney([
    ledger?.paymentTotal ?? "0",
    ...newPayments.map((it) => it.amount),
  ]);
  const paymentDates = [ledger?.lastPaymentDate, ...newPayments.map(({ date }) => date)];
  return {
    amountDue: roundMoney(new Big(client.openingBalance).plus(orderTotal).minus(paymentTotal)),
    orderTotal,
    paymentTotal,
    lastPaymentDate: paymentDates.filter(Boolean).sort().at(-1) ?? null,
    creditLimit: client.creditLimit,
  };
}

/** Returns how far `amountDue` plus `newOrderTotal` is over the credit limit, or null if not. */
export function calculateLimitExcess(
  { amountDue, creditLimit }: Pick<Balance, "amountDue" | "creditLimit">,
  newOrderTotal = "0",
): string | null {
  if (creditLimit === null) return null;
  const excess = new Big(amountDue).plus(newOrderTotal).minus(creditLimit);
  return excess.gt(0) ? roundMoney(excess) : null;
}

/** Words a negative `amountDue` as credit, so that `value` never has a sign. */
export function describeBalance(
  amountDue: string,
  { formatMoney }: Formatters,
): { label: string; value: string } {
  const amount = new Big(amountDue);
  return {
    label: amount.lt(0) ? "In credit" : "Balance due",
    value: formatMoney(roundMoney(amount.abs())),
  };
}

export function describeLastPayment(date: string | null, { formatDate }: Formatters): string {
  return date ? `Last paid ${formatDate(date)}` : "No payments yet";
}
