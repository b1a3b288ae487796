import Big from "big.js";
import { z } from "zod";

import { TRAVEL_MODES, type TravelMode } from "@/constants/travel-modes";
import type { Company } from "@/types/entities";

import { allowBlank, createDecimalSchema } from "./decimal-input";

export type MileageFormValues = Record<TravelMode, string>;

/** Converts blank input to null, which stands for no rate. */
export const mileageRateSchema = allowBlank(
  createDecimalSchema({ min: 0.0001, max: 100_000, maxDecimalPlaces: 4 }),
);

export const mileageFormSchema = z.record(z.enum(TRAVEL_MODES), mileageRateSchema);

export function toMileageRates(
  values: z.output<typeof mileageFormSchema>,
): Company["mileageRates"] {
  return TRAVEL_MODES.flatMap((mode) => (values[mode] ? [{ mode, ratePerKm: values[mode] }] : []));
}

export function getMileageFormValues(rates: Company["mileageRates"]): MileageFormValues {
  const entries = TRAVEL_MODES.map((mode) => {
    const rate = rates.find((candidate) => candidate.mode === mode);
    return [mode, rate ? new Big(rate.ratePerKm).toFixed() : ""];
  });
  return Object.fromEntries(entries);
}
