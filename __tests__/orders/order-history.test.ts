import { buildClient, buildProduct } from "@/__tests__/support/client-records";
import { buildOrder, buildOrderLine } from "@/__tests__/support/order-records";
import { buildMember } from "@/__tests__/support/records";
import { getOrderHistory } from "@/utils/order-history";
import { getPeriodDates } from "@/utils/periods";

const lastOrder = { id: "summarized", orderedAt: "2027-02-20T10:00:00.000Z" };
const client = buildClient({ summary: { lastOrder, boughtProductIds: ["earlier-product"] } });
const product = buildProduct();

function buildOwnOrder(fields = {}) {
  return buildOrder(buildMember(), client, [buildOrderLine(product)], fields);
}

test("an own order that is newer than the summary extends the history", () => {
  const order = buildOwnOrder();
  expect(getOrderHistory(client, [order])).toEqual({
    lastOrder: order,
    boughtProductIds: [product.id, "earlier-product"],
  });
});

test.each([
  ["an older order", { orderedAt: "2027-02-19T10:00:00.000Z" }],
  ["a draft", { status: "draft" }],
  ["a cancelled order", { status: "cancelled" }],
  ["another client's order", { clientId: "other" }],
])("%s is not the last order", (_name, fields) => {
  expect(getOrderHistory(client, [buildOwnOrder(fields)]).lastOrder).toBe(lastOrder);
});

test("in January, last month is December of the year before", () => {
  const dates = getPeriodDates("lastMonth", "2027-01-11");
  expect(dates).toEqual({ from: "2026-12-01", to: "2026-12-31" });
});
