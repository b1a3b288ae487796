import Big from "big.js";
import { z } from "zod";

import { TRAVEL_MODES, type TravelMode } from "@/constants/travel-modes";
import type { Expense } from "@/types/entities";

import { addDays } from "./company-time";
import { allowBlank, createDecimalSchema, createMoneySchema } from "./decimal-input";
import { createTextSchema } from "./text-schemas";

const MAX_AGE_DAYS = 60;
const MAX_NOTE_LENGTH = 2000;

const amountSchema = createMoneySchema({ min: 0.01, max: 1_000_000 });

/** Has the API's two decimal places, so that an unchanged distance equals the stored one. */
export const distanceSchema = createDecimalSchema({ min: 0.01, max: 10_000 }).transform(
  (distanceKm) => new Big(distanceKm).toFixed(2),
);

export type ExpenseFields = Pick<
  Expense,
  "category" | "amount" | "date" | "receiptUrl" | "note" | "mode" | "distanceKm"
>;

export interface ExpenseFormValues extends Omit<ExpenseFields, "distanceKm"> {
  distanceKm: string;
}

export function getDateLimits(entryDate: string): { minDate: string; maxDate: string } {
  return { minDate: addDays(entryDate, -MAX_AGE_DAYS), maxDate: entryDate };
}

/** `acceptedDate` is one that the server has accepted already, and is valid at any age. */
export function createExpenseFormSchema(
  entryDate: string,
  acceptedDate?: string,
): z.ZodType<ExpenseFields, ExpenseFormValues> {
  const { minDate, maxDate } = getDateLimits(entryDate);
  const sharedShape = {
    amount: amountSchema,
    date: z
      .string()
      .refine((date) => date <= maxDate, "An expense can't be dated in the future.")
      .refine(
        (date) => date >= minDate || date === acceptedDate,
        `An expense can be at most ${MAX_AGE_DAYS} days old.`,
      ),
    receiptUrl: z.string().nullable(),
    note: createTextSchema(MAX_NOTE_LENGTH),
  };
  const modeSchema = z.enum(TRAVEL_MODES).nullable();
  return z.discriminatedUnion("category", [
    z.object({
      ...sharedShape,
      category: z.literal("travel"),
      mode: modeSchema.refine((mode): boolean => mode !== null, "Choose how you travelled."),
      distanceKm: allowBlank(distanceSchema),
    }),
    z.object({
      ...sharedShape,
      category: z.enum(["food", "lodging", "other"]),
      mode: modeSchema.transform(() => null),
      distanceKm: z.string().transform(() => null),
    }),
  ]) as z.ZodType<ExpenseFields, ExpenseFormValues>;
}

export function getBlankFormValues(today: string, mode: TravelMode | null): ExpenseFormValues {
  const texts = { amount: "", distanceKm: "", note: "" };
  return { ...texts, category: "travel", date: today, mode, receiptUrl: null };
}

export function getExpenseFormValues(expense: Expense): ExpenseFormValues {
  const { category, amount, date, mode, receiptUrl, note } = expense;
  const distanceKm = expense.distanceKm === null ? "" : new Big(expense.distanceKm).toFixed();
  return { category, amount, date, mode, receiptUrl, note, distanceKm };
}
