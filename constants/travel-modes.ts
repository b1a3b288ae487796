import type { Schemas } from "@/types/entities";

export type TravelMode = Schemas["TravelMode"];

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  motorbike: "Motorbike",
  car: "Car",
  bicycle: "Bicycle",
  bus: "Bus",
  train: "Train",
  taxi: "Taxi",
};

export const TRAVEL_MODES = Object.keys(TRAVEL_MODE_LABELS) as TravelMode[];
