import { z } from "zod";

import { MAX_AUDIT_PRODUCT_COUNT, MAX_AUDIT_QUESTION_LENGTH } from "@/constants/audits";
import type { AuditTemplate } from "@/types/entities";

import { createTextSchema } from "./text-schemas";

export type AuditTemplateValues = z.infer<typeof auditTemplateSchema>;
type Question = AuditTemplate["questions"][number];

const questionSchema = z.object({
  text: createTextSchema(MAX_AUDIT_QUESTION_LENGTH).min(1, "Write the question, or remove it."),
  kind: z.enum(["yesNo", "photo"]),
});

export const auditTemplateSchema = z.object({
  productIds: z
    .array(z.string())
    .min(1, "Choose at least one product.")
    .max(MAX_AUDIT_PRODUCT_COUNT, `Choose at most ${MAX_AUDIT_PRODUCT_COUNT} products.`),
  questions: z.array(questionSchema).superRefine((questions, context) => {
    questions.forEach(({ text }, index) => {
      if (questions.findIndex((other) => other.text === text) === index) return;
      context.addIssue({ code: "custom", path: [index, "text"], message: "You already ask this." });
    });
  }),
});

export function getAuditTemplateValues(template: AuditTemplate | undefined): AuditTemplateValues {
  return {
    productIds: template?.productIds ?? [],
    questions: template?.questions.map(({ text, kind }) => ({ text, kind })) ?? [],
  };
}

/** A changed question gets a new id, so that no audit starts from the old question's answer. */
export function assignQuestionIds(
  questions: AuditTemplateValues["questions"],
  storedQuestions: readonly Question[],
  createId: () => string,
): Question[] {
  return questions.map(
    ({ text, kind }) =>
      storedQuestions.find((it) => it.text === text && it.kind === kind) ?? {
        id: createId(),
        text,
        kind,
      },
  );
}
