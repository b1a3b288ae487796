import Big from "big.js";
import { z } from "zod";

import type { MonthResult } from "@/types/entities";

import { allowBlank, createDecimalSchema } from "./decimal-input";
import { getMeasurement, type TargetMetric } from "./targets";

const MAX_ORDER_VALUE = 999_999_999_999;
const MAX_VISIT_COUNT = 5000;

export const targetFormSchema = z
  .object({
    orderValue: allowBlank(createDecimalSchema({ min: 1, max: MAX_ORDER_VALUE })),
    visitCount: allowBlank(
      createDecimalSchema({ min: 1, max: MAX_VISIT_COUNT, maxDecimalPlaces: 0 }),
    ).transform((text) => (text === null ? null : Number(text))),
  })
  .refine(({ orderValue, visitCount }) => orderValue !== null || visitCount !== null, {
    path: ["orderValue"],
    message: "Enter an order value, a number of visits, or both.",
  });

export type TargetValues = z.output<typeof targetFormSchema>;

/** Returns the target that all `results` have in common, or "" if they differ or have none. */
export function getCommonTargetText(results: readonly MonthResult[], metric: TargetMetric): string {
  const [target, ...otherTargets] = new Set(results.map((it) => getMeasurement(it, metric).target));
  return target && otherTargets.length === 0 ? new Big(target).toFixed() : "";
}
