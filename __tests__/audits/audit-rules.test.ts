import { buildClient, buildProduct } from "@/__tests__/support/client-records";
import { auditSchema, buildNewAuditValues } from "@/utils/audit-form";
import { assignQuestionIds } from "@/utils/audit-template-form";
import { calculatePercentage, calculateScores, findLastAudit } from "@/utils/audits";
import { suggestLines } from "@/utils/order-history";

const PRODUCT = buildProduct();

function parseLine(fields) {
  const line = { productId: "1", name: "Cola", inStock: true, facings: "2", shelfPrice: "" };
  const lines = [{ ...line, ...fields }];
  return auditSchema.safeParse({ lines, categoryFacings: "48", answers: [], photoUrls: [] });
}

test("8 of 10 in stock with 12 of 48 facings is 80% and 25%", () => {
  const lines = [2, 2, 2, 2, 1, 1, 1, 1, 0, 0].map((facings) => ({
    facings,
    inStock: facings > 0,
  }));
  expect(calculateScores(lines, 48)).toEqual({ availabilityPct: 80, shareOfShelfPct: 25 });
});

test.each([
  [1, 8, 13],
  [1, 3, 33],
  [0, 0, null],
])("%i of %i rounds to %p", (part, total, expected) => {
  expect(calculatePercentage(part, total)).toBe(expected);
});

test.each([
  [{ facings: "-1" }, "Enter 0 or more."],
  [{ facings: "1.5" }, "Enter a whole number."],
  [{ shelfPrice: "-2" }, "Enter 0 or more."],
])("the line %j is refused", (fields, message) => {
  expect(parseLine(fields).error.issues).toMatchObject([{ message }]);
});

test("an out-of-stock line drops its hidden facings and price", () => {
  const { data } = parseLine({ inStock: false, facings: "-1", shelfPrice: "2" });
  expect(data.lines).toMatchObject([{ facings: 0, shelfPrice: null }]);
});

test("a new audit leaves out archived products", () => {
  const products = [PRODUCT, buildProduct({ active: false })];
  const template = { productIds: products.map(({ id }) => id), questions: [] };
  const { lines } = buildNewAuditValues(template, new Map(products.map((it) => [it.id, it])), null);
  expect(lines).toMatchObject([{ productId: PRODUCT.id }]);
});

test.each([
  ["2027-03-01T09:00:00.000Z", "summarized"],
  ["2027-03-01T10:00:00.000Z", "own"],
])("against a summary of 10:00, an own audit of %s yields the %s one", (enteredAt, expectedId) => {
  const lastAudit = { id: "summarized", enteredAt: "2027-03-01T10:00:00.000Z" };
  const client = buildClient({ summary: { lastAudit } });
  expect(findLastAudit(client, [{ id: "own", clientId: client.id, enteredAt }]).id).toBe(
    expectedId,
  );
});

test("only a reworded question gets a new id", () => {
  const stored = ["Poster?", "Tags?"].map((text) => ({ id: text, text, kind: "yesNo" }));
  const edited = [stored[0], { text: "Price tags?", kind: "yesNo" }];
  const questions = assignQuestionIds(edited, stored, () => "new");
  expect(questions.map(({ id }) => id)).toEqual(["Poster?", "new"]);
});

test("a missing product is suggested in the quantity of the last order", () => {
  const lastOrder = { lines: [{ productId: PRODUCT.id, qty: 6, discountPct: "10.00" }] };
  const { lines } = suggestLines([PRODUCT.id], lastOrder, new Map([[PRODUCT.id, PRODUCT]]));
  expect(lines).toMatchObject([{ qtyText: "6", discountPct: "0.00" }]);
});
