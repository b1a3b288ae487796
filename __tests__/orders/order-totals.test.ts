import { MAX_ORDER_TOTAL } from "@/constants/orders";
import vectors from "@/test-vectors/order-totals.json";
import { createCompanyTime } from "@/utils/company-time";
import { createFormatters } from "@/utils/formatters";
import { findOrderFormError, parseQty } from "@/utils/order-form";
import { calculateLineTotal, calculateTotals } from "@/utils/order-totals";

const formatters = createFormatters({
  locale: "en-US",
  uses24HourClock: true,
  currency: "USD",
  companyTime: createCompanyTime([{ from: "2025-01-01T00:00:00Z", offsetMinutes: 0 }]),
});

function buildLine(fields = {}) {
  const product = { productId: "1", name: "Cold brew", unitPrice: "50.00", taxPct: "5.000" };
  return { ...product, qtyText: "1", discountPct: "0.00", ...fields };
}

function findMessage(lines, status = "submitted") {
  return findOrderFormError({ lines, note: "" }, status, formatters)?.message;
}

test.each(vectors)("shared vector: $name", ({ lines, lineTotals, subtotal, tax, total }) => {
  expect(lines.map(calculateLineTotal)).toEqual(lineTotals);
  expect(calculateTotals(lines)).toEqual({ subtotal, tax, total });
});

test("each of the 1,000 largest totals is displayed to the cent", () => {
  const maxCents = BigInt(MAX_ORDER_TOTAL.replace(".", ""));
  for (let offset = 0n; offset < 1000n; offset++) {
    const digits = String(maxCents - offset);
    const text = formatters.formatMoney(`${digits.slice(0, -2)}.${digits.slice(-2)}`);
    expect(text.replace(/\D/g, "")).toBe(digits);
  }
});

test.each([
  ["1", { qty: 1 }],
  ["99999", { qty: 99_999 }],
  ["", {}],
  ["0", { errorMessage: "Enter 1 or more." }],
  ["100000", { errorMessage: expect.stringMatching(/^Enter 99.999 or less/) }],
  ["1,5", { errorMessage: "Enter a whole number." }],
  ["abc", { errorMessage: "Enter a number." }],
])("the quantity %p parses to %p", (qtyText, expected) => {
  expect(parseQty(qtyText)).toEqual(expected);
});

test("a total above the limit is refused with the limit", () => {
  const line = buildLine({ qtyText: "99999", unitPrice: "99999999.99" });
  expect(findMessage([line])).toBe("An order can total at most $9,999,999,999,999.99.");
});

test("too many lines are refused with the limit", () => {
  expect(findMessage(Array(501).fill(buildLine()))).toMatch(/at most 500 products/);
});

test("a zero total can be submitted", () => {
  expect(findMessage([buildLine({ discountPct: "100.00" })])).toBeUndefined();
});

test("a line with a blank quantity does not count as a product", () => {
  expect(findMessage([buildLine({ qtyText: "" })])).toMatch(/at least one product/);
});

test("a draft may have no products", () => {
  expect(findMessage([], "draft")).toBeUndefined();
});
