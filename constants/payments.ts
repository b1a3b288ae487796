import type { Payment } from "@/types/entities";
import type { IconName } from "@/types/icons";

interface MethodDescription {
  label: string;
  icon: IconName;
  referenceLabel: string;
}

export const PAYMENT_METHODS: Record<Payment["method"], MethodDescription> = {
  cash: { label: "Cash", icon: "cash", referenceLabel: "Reference" },
  cheque: { label: "Cheque", icon: "checkbook", referenceLabel: "Cheque number" },
  transfer: { label: "Transfer", icon: "bank-outline", referenceLabel: "Transfer reference" },
};

/** The limit of a payment, an opening balance and a credit limit. */
export const MAX_ACCOUNT_AMOUNT = 10_000_000_000;
