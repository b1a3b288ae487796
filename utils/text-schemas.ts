import { z } from "zod";

const MAX_NAME_LENGTH = 120;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createNameSchema(requiredMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

/** Converts blank input to null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
