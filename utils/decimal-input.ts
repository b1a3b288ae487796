import Big from "big.js";
import { z } from "zod";

/** Converts typed text such as "12,5" to a decimal string ("12.5"), or to null if it is not one. */
export function parseDecimalInput(text: string): string | null {
  const decimal = text.trim().replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimal) ? new Big(decimal).toFixed() : null;
}

interface DecimalLimits {
  /** `min` and `max` are inclusive. */
  min: number;
  max: number;
  maxDecimalPlaces?: number;
}

/** A schema from a DecimalField's text to a decimal string with a point. */
export function createDecimalSchema({
  min,
  max,
  maxDecimalPlaces = 2,
}: DecimalLimits): z.ZodType<string, string> {
  function findProblem(decimal: Big, text: string): string | null {
    if (decimal.lt(min))
      return `Enter ${min.toLocaleString(undefined, { maximumFractionDigits: maxDecimalPlaces })} or more.`;
    if (decimal.gt(max)) return `Enter ${max.toLocaleString()} or less.`;
    // In "1,000" the comma may group thousands, so it must not be read as 1.
    const isAmbiguous = maxDecimalPlaces < 3 && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
    if (!isAmbiguous && decimal.round(maxDecimalPlaces).eq(decimal)) return null;
    return maxDecimalPlaces === 0
      ? "Enter a whole number."
      : `Use at most ${maxDecimalPlaces} decimal places.`;
  }

  return z.string().transform((text, context) => {
    const decimal = parseDecimalInput(text);
    const message = decimal === null ? "Enter a number." : findProblem(new Big(decimal), text);
    if (message) context.addIssue({ code: "custom", message });
    return decimal ?? z.NEVER;
  });
}
