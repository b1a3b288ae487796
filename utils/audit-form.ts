import { z } from "zod";

import { MAX_CATEGORY_FACINGS, MAX_PRODUCT_FACINGS } from "@/constants/audits";
import type { AuditLine, AuditTemplate, Product, Schemas } from "@/types/entities";

import { type AuditScores, calculateScores, type LastAudit, sumFacings } from "./audits";
import { createDecimalSchema, createMoneySchema } from "./decimal-input";
import { MAX_UNIT_PRICE } from "./product-form";

export type AuditFields = Schemas["AuditUpdate"];
export type AuditFormValues = z.input<typeof auditSchema>;
type FormLine = z.input<typeof formLineSchema>;

function createCountSchema(max: number): z.ZodType<number, string> {
  return createDecimalSchema({ min: 0, max, maxDecimalPlaces: 0 }).transform(Number);
}

const facingsSchema = createCountSchema(MAX_PRODUCT_FACINGS);
const categoryFacingsSchema = createCountSchema(MAX_CATEGORY_FACINGS);

const shelfSchema = z.object({
  inStock: z.boolean("Choose In stock or Out."),
  facings: facingsSchema,
  shelfPrice: createMoneySchema({ min: 0, max: MAX_UNIT_PRICE }).nullable(),
});

const formLineSchema = z.object({
  productId: z.string(),
  name: z.string(),
  inStock: z.boolean().nullable(),
  facings: z.string(),
  shelfPrice: z.string(),
});

/** Ignores `facings` and `shelfPrice` unless the product is in stock, since both are hidden. */
const lineSchema = formLineSchema.transform((line, context): AuditLine => {
  const { productId, name, inStock } = line;
  const { data, error } = shelfSchema.safeParse({
    inStock,
    facings: inStock ? line.facings : "0",
    shelfPrice: (inStock && line.shelfPrice.trim()) || null,
  });
  error?.issues.forEach(({ path, message }) => context.addIssue({ code: "custom", path, message }));
  return data ? { productId, name, ...data } : z.NEVER;
});

/** A photo question is optional, so that a denied camera does not block the audit. */
const answerSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    kind: z.enum(["yesNo", "photo"]),
    isYes: z.boolean().nullable(),
    photoUrl: z.string().nullable(),
  })
  .refine(({ kind, isYes }) => kind === "photo" || isYes !== null, {
    path: ["isYes"],
    message: "Choose Yes or No.",
  });

export const auditSchema = z
  .object({
    lines: z.array(lineSchema),
    categoryFacings: categoryFacingsSchema,
    answers: z.array(answerSchema),
    photoUrls: z.array(z.string()),
  })
  .transform((fields, context): AuditFields => {
    const ownFacings = sumFacings(fields.lines);
    if (ownFacings > fields.categoryFacings) {
      const message = `Our products alone have ${ownFacings} facings. Enter ${ownFacings} or more.`;
      context.addIssue({ code: "custom", path: ["categoryFacings"], message });
    }
    return fields;
  });

/** Returns 0 for text that is not a valid count. */
export function parseFacings(text: string): number {
  return facingsSchema.safeParse(text).data ?? 0;
}

/** Scores unfinished input over the products that are checked so far. */
export function previewScores(lines: readonly FormLine[], categoryText: string): AuditScores {
  const checkedLines = lines.flatMap(({ inStock, facings }) =>
    inStock === null ? [] : [{ inStock, facings: inStock ? parseFacings(facings) : 0 }],
  );
  const categoryFacings = categoryFacingsSchema.safeParse(categoryText).data ?? 0;
  const isTotalValid = categoryFacings >= sumFacings(checkedLines);
  return calculateScores(checkedLines, isTotalValid ? categoryFacings : 0);
}

/** Names the first invalid product or question, because a toggle cannot take the focus. */
export function describeFirstError(values: AuditFormValues): string | null {
  const [issue] = auditSchema.safeParse(values).error?.issues ?? [];
  if (!issue) return null;
  const [field, index] = issue.path;
  if (field === "lines") return `${values.lines[Number(index)]?.name}: ${issue.message}`;
  if (field === "answers") return `${values.answers[Number(index)]?.text} ${issue.message}`;
  return null;
}

function toFormLine(productId: string, name: string, line?: LastAudit["lines"][number]): FormLine {
  return {
    productId,
    name,
    inStock: line?.inStock ?? null,
    facings: line?.inStock ? String(line.facings) : "1",
    shelfPrice: line?.shelfPrice ?? "",
  };
}

export function getAuditFormValues(audit: AuditFields): AuditFormValues {
  return {
    lines: audit.lines.map((line) => toFormLine(line.productId, line.name, line)),
    categoryFacings: String(audit.categoryFacings),
    answers: audit.answers,
    photoUrls: audit.photoUrls,
  };
}

/** The template's active products and its questions, with the values of `lastAudit` but no photo. */
export function buildNewAuditValues(
  template: AuditTemplate,
  productsById: ReadonlyMap<string, Product>,
  lastAudit: LastAudit | null,
): AuditFormValues {
  const products = template.productIds.flatMap((id) => productsById.get(id) ?? []);
  const lastLinesById = new Map(lastAudit?.lines.map((line) => [line.productId, line]));
  return {
    lines: products
      .filter(({ active }) => active)
      .map(({ id, name }) => toFormLine(id, name, lastLinesById.get(id))),
    categoryFacings: lastAudit ? String(lastAudit.categoryFacings) : "",
    answers: template.questions.map((question) => ({
      ...question,
      isYes: lastAudit?.answers.find(({ id }) => id === question.id)?.isYes ?? null,
      photoUrl: null,
    })),
    photoUrls: [],
  };
}
