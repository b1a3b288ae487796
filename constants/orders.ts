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

/** A delivered order keeps the status `confirmed`. */
export const DELIVERED_STATUS = {
  label: "Delivered",
  tone: "success",
  icon: "truck-check-outline",
} as const;

export const CHANNEL_LABELS = {
  primary: "Primary order",
  secondary: "Secondary order",
  direct: "Direct order",
} as const satisfies Record<Order["channel"], string>;

/** What the order form and the stock count show before the company has products. */
export const EMPTY_CATALOG_STATE = {
  icon: "package-variant-closed",
  title: "The catalog is empty",
  message: "Products show up here as soon as your admin adds them.",
} as const;
