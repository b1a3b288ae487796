import { z } from "zod";

import type { Territory } from "@/types/entities";

import { createNameSchema } from "./text-schemas";

// Like the server's collation, it ignores case and accents.
const nameCollator = new Intl.Collator(undefined, { sensitivity: "base" });

/** `territoryId` is the territory being renamed, which may keep its name. */
export function createTerritorySchema(
  territories: readonly Territory[],
  territoryId: string | undefined,
): z.ZodType<{ name: string }, { name: string }> {
  const isUnused = (name: string): boolean =>
    territories.every(
      (other) => other.id === territoryId || nameCollator.compare(other.name, name) !== 0,
    );
  return z.object({
    name: createNameSchema("Enter a name.").refine(isUnused, "Another territory has this name."),
  });
}
