import { z } from "zod";

import type { FieldReport } from "@/types/entities";

import { createTextSchema } from "./text-schemas";

const MAX_TEXT_LENGTH = 2000;

export type FieldReportFields = Pick<FieldReport, "type" | "text" | "photoUrls" | "clientId">;

export const fieldReportSchema: z.ZodType<FieldReportFields, FieldReportFields> = z.object({
  type: z.enum(["market", "competitor", "stock", "issue"]),
  text: createTextSchema(MAX_TEXT_LENGTH).min(1, "Describe what you saw."),
  photoUrls: z.array(z.string()),
  clientId: z.string().nullable(),
});

export function getFieldReportFields(report?: FieldReport): FieldReportFields {
  const { type = "market", text = "", photoUrls = [], clientId = null } = report ?? {};
  return { type, text, photoUrls, clientId };
}
