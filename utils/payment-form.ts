import { z } from "zod";

import { MAX_ACCOUNT_AMOUNT, PAYMENT_METHODS } from "@/constants/payments";
import type { Payment } from "@/types/entities";

import { createMoneySchema } from "./decimal-input";
import { createTextSchema } from "./text-schemas";

const MAX_REFERENCE_LENGTH = 60;

export const paymentAmountSchema = createMoneySchema({ min: 0.01, max: MAX_ACCOUNT_AMOUNT });

export const paymentFormSchema = z
  .object({
    amount: paymentAmountSchema,
    method: z.enum(Object.keys(PAYMENT_METHODS) as Payment["method"][]),
    reference: createTextSchema(MAX_REFERENCE_LENGTH),
    photoUrl: z.string().nullable(),
  })
  .superRefine(({ method, reference }, context) => {
    if (method === "cash" || reference !== "") return;
    const message = `Enter the ${PAYMENT_METHODS[method].referenceLabel.toLowerCase()}.`;
    context.addIssue({ code: "custom", path: ["reference"], message });
  });

export type PaymentFields = z.output<typeof paymentFormSchema>;

export function getPaymentFormValues(payment: Payment | undefined): PaymentFields {
  if (!payment) return { amount: "", method: "cash", reference: "", photoUrl: null };
  const { amount, method, reference, photoUrl } = payment;
  return { amount, method, reference, photoUrl };
}
