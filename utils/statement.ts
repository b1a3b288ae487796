import type { Payment, Schemas } from "@/types/entities";

import { toMilliseconds } from "./company-time";

/** `balance` is null for a payment that only this phone has added. */
export type StatementEntry = Omit<Schemas["StatementEntry"], "balance"> & {
  balance: string | null;
};

function toEntry(payment: Payment): StatementEntry {
  const { id, date, amount, memberId, method, reference } = payment;
  return {
    id,
    kind: payment.status === "voided" ? "voided_payment" : "payment",
    date,
    occurredAt: payment.enteredAt,
    amount,
    balance: null,
    memberId,
    orderNumber: null,
    method,
    reference,
  };
}

/** Adds the `ownPayments` that `entries` lacks, unless a later page holds them. Newest first. */
export function mergeStatement(
  entries: readonly StatementEntry[],
  ownPayments: readonly Payment[],
  hasMore: boolean,
): StatementEntry[] {
  const entryIds = new Set(entries.map(({ id }) => id));
  const oldestEntry = hasMore ? entries.at(-1) : undefined;
  const startMs = oldestEntry ? toMilliseconds(oldestEntry.occurredAt) : -Infinity;
  const missingPayments = ownPayments.filter(
    ({ id, enteredAt }) => !entryIds.has(id) && toMilliseconds(enteredAt) > startMs,
  );
  return [...missingPayments.map(toEntry), ...entries].sort(
    (first, second) => toMilliseconds(second.occurredAt) - toMilliseconds(first.occurredAt),
  );
}
