import type { Tone } from "@/constants/theme";
import type { TravelMode } from "@/constants/travel-modes";
import type { Expense } from "@/types/entities";

export const EXPENSE_CATEGORIES = {
  travel: { label: "Travel", icon: "car-outline" },
  food: { label: "Food", icon: "food-outline" },
  lodging: { label: "Lodging", icon: "bed-outline" },
  other: { label: "Other", icon: "receipt-text-outline" },
} as const satisfies Record<Expense["category"], { label: string; icon: string }>;

export const TRAVEL_MODE_ICONS = {
  motorbike: "motorbike",
  car: "car-outline",
  bicycle: "bike",
  bus: "bus",
  train: "train",
  taxi: "taxi",
} as const satisfies Record<TravelMode, string>;

export const EXPENSE_STATUSES: Record<Expense["status"], { label: string; tone: Tone }> = {
  draft: { label: "Draft", tone: "neutral" },
  submitted: { label: "Submitted", tone: "info" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
};
