import type { Visit } from "@/types/entities";

export type VisitOutcome = NonNullable<Visit["outcome"]>;

/** A start farther than this from the client's pin is off-site. */
export const SITE_RADIUS_M = 300;
export const MAX_VERIFIED_ACCURACY_M = 200;
export const MAX_NOTES_LENGTH = 2000;

export const VISIT_STATUSES = {
  planned: { label: "Planned", tone: "neutral" },
  in_progress: { label: "In progress", tone: "accent" },
  completed: { label: "Completed", tone: "success" },
  missed: { label: "Missed", tone: "danger" },
  cancelled: { label: "Cancelled", tone: "neutral" },
} as const satisfies Record<Visit["status"], unknown>;

export const VISIT_OUTCOMES = {
  ordered: { label: "Ordered", tone: "success", icon: "cart-check" },
  no_order: { label: "No order", tone: "neutral", icon: "cart-off" },
  closed: { label: "Closed", tone: "warning", icon: "store-off-outline" },
  rescheduled: { label: "Rescheduled", tone: "info", icon: "calendar-arrow-right" },
} as const satisfies Record<VisitOutcome, unknown>;
