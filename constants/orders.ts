import type { Order } from "@/types/entities";

export const MAX_QTY = 99_999;
export const MAX_LINE_COUNT = 500;
export const MAX_ORDER_NOTE_LENGTH = 2000;
/** 15 significant digits: the most that `formatMoney`, which formats a double, keeps exact. */
export const MAX_ORDER_TOTAL = "9999999999999.99";

export const ORDER_STATUSES = {
  draft: { label: "Draft", tone: "neutral", icon: "pencil-outline" },
  submitted: { label: "Submitted", tone: "info", icon: "cart-outline" },
  confirmed: { label: "Confirmed", tone: "success", icon: "cart-check" },
  cancelled: { label: "Cancelled", tone: "danger", icon: "cart-remove" },
} as const satisfies Record<Order["status"], unknown>;
