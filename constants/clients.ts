import type { Client } from "@/types/entities";

export const CLIENT_TYPES = {
  retailer: { label: "Retailer", icon: "storefront-outline", tone: "accent" },
  distributor: { label: "Distributor", icon: "warehouse", tone: "info" },
  clinic: { label: "Clinic", icon: "hospital-box-outline", tone: "success" },
  other: { label: "Other", icon: "domain", tone: "neutral" },
} as const satisfies Record<Client["type"], unknown>;

export const CLIENT_TYPE_OPTIONS = (Object.keys(CLIENT_TYPES) as Client["type"][]).map((value) => ({
  value,
  label: CLIENT_TYPES[value].label,
}));
