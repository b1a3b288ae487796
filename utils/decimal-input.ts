import Big from "big.js";
import { z } from "zod";

import { roundMoney } from "./money";

/** The zeros of the Arabic, Persian, Devanagari, Bengali and Burmese keypads. */
const ZERO_CHAR_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
/** A comma, or the Arabic decimal separator. */
const SEPARATOR_PATTERN = /[,\u066b]/;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CHAR_CODES.find((zero) => code >= zero && code <= zero + 9);
  return zeroCode ? String(code - zeroCode) : character;
}

/** A phone's number pad offers only the digits and the decimal separator of its locale. */
function normalizeNumber(text: string): string {
  return text.trim().replace(/\D/g, toAsciiDigit).replace(SEPARATOR_PATTERN, ".");
}

/** Converts typed text such as "12,5" to a decimal string ("12.5"), or to null if it is not one. */
export function parseDecimalInput(text: string): string | null {
  const decimal = normalizeNumber(text);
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
    const isAmbiguous =
      maxDecimalPlaces < 3 && /^-?[1-9]\d{0,2}\.\d{3}$/.test(normalizeNumber(text));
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

/** Like `createDecimalSchema`, with the two decimal places that the API returns. */
export function createMoneySchema(
  limits: Pick<DecimalLimits, "min" | "max">,
): z.ZodType<string, string> {
  return createDecimalSchema(limits).transform((amount) => roundMoney(amount));
}

/** Converts blank input to null, and passes other input to `schema`. */
export function allowBlank(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
