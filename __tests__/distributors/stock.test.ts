import { buildClient, buildProduct } from "@/__tests__/support/client-records";
import { buildStockCount, buildStockLevel } from "@/__tests__/support/distributor-records";
import { buildOrder, buildOrderLine } from "@/__tests__/support/order-records";
import { deriveStock, listProductStock } from "@/utils/stock";

const member = { id: "member" };
const product = buildProduct();
const distributor = { id: "depot", revision: 10, stock: [buildStockLevel(product, 100)] };

function buildDelivery(channel, qty, fields = {}) {
  return buildOrder(member, buildClient(), [buildOrderLine(product, { qty })], {
    status: "confirmed",
    channel,
    distributorId: distributor.id,
    deliveredAt: "2027-03-01T08:00:00.000Z",
    ...fields,
  });
}

function buildCount(qty, enteredAt) {
  const lines = [{ productId: product.id, qty, expectedQty: 120 }];
  return buildStockCount(member, distributor, lines, { enteredAt });
}

function deriveLevel(counts, orders) {
  return deriveStock(distributor, counts, orders).get(product.id);
}

test("unsent deliveries add primary and subtract secondary quantities", () => {
  const orders = [buildDelivery("primary", 50), buildDelivery("secondary", 30)];

  expect(deriveLevel([], orders).qty).toBe(120);
});

test.each([
  { revision: 10, qty: 100 },
  { revision: 11, qty: 70 },
])("a sent delivery at revision $revision leaves $qty of the stock at 10", ({ revision, qty }) => {
  const fields = { revision, deliveryReceivedAt: "2027-03-01T08:00:01.000Z" };

  expect(deriveLevel([], [buildDelivery("secondary", 30, fields)]).qty).toBe(qty);
});

test("another distributor's delivery has no effect", () => {
  expect(deriveLevel([], [buildDelivery("primary", 50, { distributorId: "other" })]).qty).toBe(100);
});

test("an unsent count replaces the stock and the deliveries before it", () => {
  const count = buildCount(115, "2027-03-01T09:00:00.000Z");

  expect(deriveLevel([count], [buildDelivery("primary", 50)])).toMatchObject({
    qty: 115,
    variance: -5,
  });
});

test("a delivery after an unsent count applies to it", () => {
  const count = buildCount(115, "2027-03-01T07:00:00.000Z");

  expect(deriveLevel([count], [buildDelivery("secondary", 15)]).qty).toBe(100);
});

test("a count older than the server's latest has no effect", () => {
  expect(deriveLevel([buildCount(5, "2027-02-20T09:00:00.000Z")], []).qty).toBe(100);
});

test.each([
  { qty: 14, outflowQty: 56, daysOfCover: 7, state: "sufficient" },
  { qty: 13, outflowQty: 56, daysOfCover: 6, state: "low" },
  { qty: 1, outflowQty: 0, daysOfCover: null, state: "sufficient" },
  { qty: 0, outflowQty: 56, daysOfCover: 0, state: "out" },
  { qty: -1, outflowQty: 56, daysOfCover: null, state: "countNeeded" },
])("$qty with an outflow of $outflowQty is $state", ({ outflowQty, ...expected }) => {
  const levels = new Map([[product.id, buildStockLevel(product, expected.qty)]]);
  const covers = [{ productId: product.id, outflowQty }];

  expect(listProductStock(levels, new Map([[product.id, product]]), covers)).toMatchObject([
    expected,
  ]);
});
