/** The period of `ProductCover.outflowQty`. */
export const OUTFLOW_DAYS = 28;
/** Stock with fewer days of cover is low. */
export const LOW_COVER_DAYS = 7;
export const MAX_COUNTED_QTY = 9_999_999;
export const MAX_COUNTED_PRODUCT_COUNT = 2000;

/** In order of urgency. */
export const STOCK_STATES = {
  countNeeded: { label: "Count needed", tone: "info" },
  out: { label: "Out of stock", tone: "danger" },
  low: { label: "Low stock", tone: "warning" },
  sufficient: { label: "In stock", tone: "neutral" },
} as const;

export type StockState = keyof typeof STOCK_STATES;
