import type { Schemas } from "@/types/entities";

export type ImportRefusal = Schemas["ImportRefusal"];

interface RefusalText {
  problem: string;
  remedy: string;
}

type RefusalParts = { column: string; value: string; detail: string };

const TEXTS_BY_CAUSE: Record<ImportRefusal["cause"], (parts: RefusalParts) => [string, string]> = {
  required: ({ column }) => [`${column} is missing`, "Fill it in, or delete the row."],
  too_long: ({ column, detail }) => [`${column} is too long`, `Use at most ${detail} characters.`],
  too_small: ({ column, value, detail }) => [
    `${column} ${value} is too low`,
    `The lowest allowed is ${detail}.`,
  ],
  too_large: ({ column, value, detail }) => [
    `${column} ${value} is too high`,
    `The highest allowed is ${detail}.`,
  ],
  too_many_decimals: ({ column, value, detail }) => [
    `${column} ${value} has too many decimals`,
    `Round it to ${detail} decimals.`,
  ],
  not_a_number: ({ column, value }) => [
    `${column} ${value} isn't a number`,
    "Write it in digits, like 12.50.",
  ],
  ambiguous_number: ({ column, value }) => [
    `${column} ${value} can be read two ways`,
    "Write it with two decimals, like 1234.00 or 1.23.",
  ],
  ambiguous_percentage: ({ column, value }) => [
    `${column} ${value} can be read two ways`,
    "Write it with a percent sign, like 5% or 0.25%.",
  ],
  total_row: () => ["This looks like a total", "If it isn't one, add its address or type."],
  scientific_notation: ({ column, value }) => [
    `${column} ${value} has lost digits`,
    "Format the column as text and type it again.",
  ],
  date_value: ({ column, value }) => [
    `${column} was saved as the date ${value}`,
    "Format the column as text and type it again.",
  ],
  formula_error: ({ column, value }) => [
    `${column} shows the error ${value}`,
    "Fix the formula, or type the value.",
  ],
  unknown_option: ({ column, value, detail }) => [
    `${column} ${value} isn't an option`,
    `Use one of: ${detail}.`,
  ],
  unknown_reference: ({ column, value }) => [
    `${column} ${value} doesn't exist`,
    "Check the spelling, or add it first.",
  ],
  ambiguous_reference: ({ column, value }) => [
    `${column} ${value} exists more than once`,
    "Rename one of them in Fieldround.",
  ],
  self_reference: ({ column, value }) => [
    `${column} ${value} can't supply itself`,
    "Clear the cell, or name another one.",
  ],
  still_referenced: ({ column, value }) => [
    `${column} ${value} still supplies other clients`,
    "Keep its type, or give those clients another one first.",
  ],
  incomplete_pin: () => ["Only half of the position is given", "Fill in latitude and longitude."],
  extra_cells: () => [
    "More cells than the header has",
    "Put quotes around values that contain a comma or a semicolon.",
  ],
  duplicate_row: ({ value, detail }) => [
    `${value || "This record"} is also in row ${detail}`,
    "Keep one row, or give each its own code.",
  ],
  ambiguous_match: ({ value }) => [
    `${value} matches several records`,
    "Add its code or address, or start from an export.",
  ],
  key_taken: ({ column, value }) => [
    `${column} ${value} is already in use`,
    "It belongs to another record. Choose a different one.",
  ],
  invalid_value: ({ column, value }) => [`${column} ${value} isn't valid`, "Correct or clear it."],
};

export function describeRefusal({ cause, columnLabel, value, detail }: ImportRefusal): RefusalText {
  const [problem, remedy] = TEXTS_BY_CAUSE[cause]({
    column: columnLabel ?? "The value",
    value: value ? `“${value}”` : "",
    detail: detail ?? "",
  });
  return { problem, remedy };
}
