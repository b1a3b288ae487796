import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import type { TravelMode } from "@/constants/travel-modes";
import type { Expense } from "@/types/entities";

export const EXPENSE_CATEGORIES: Record<Expense["category"], { label: string; icon: IconName }> = {
  travel: { label: "Travel", icon: "car-outline" },
  food: { label: "Food", icon: "food-outline" },
  lodging: { label: "Lodging", icon: "bed-outline" },
  other: { label: "Other", icon: "receipt-text-outline" },
};

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  motorbike: "motorbike",
  car: "car-outline",
  bicycle: "bike",
  bus: "bus",
  train: "train",
  taxi: "taxi",
};

export const EXPENSE_STATUSES: Record<Expense["status"], { label: string; tone: Tone }> = {
  draft: { label: "Draft", tone: "neutral" },
  submitted: { label: "Submitted", tone: "info" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
};
