import { z } from "zod";

import { VISIT_OUTCOMES, type VisitOutcome } from "@/constants/visits";

export const OUTCOMES = Object.keys(VISIT_OUTCOMES) as VisitOutcome[];

/** `nextDate` is null in the output unless the outcome is "rescheduled". */
export const endVisitSchema = z
  .object({
    outcome: z.enum(OUTCOMES, "Choose how the visit went"),
    nextDate: z.string().nullable(),
  })
  .refine(({ outcome, nextDate }) => outcome !== "rescheduled" || nextDate !== null, {
    path: ["nextDate"],
    message: "Choose the day of the new visit",
  })
  .transform(({ outcome, nextDate }) => ({
    outcome,
    nextDate: outcome === "rescheduled" ? nextDate : null,
  }));

export type EndVisitValues = z.output<typeof endVisitSchema>;
