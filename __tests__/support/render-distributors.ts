import { buildClient } from "./client-records";
import { buildDistributor, buildStockCount, buildStockLevel } from "./distributor-records";
import { buildOrder, buildOrderLine } from "./order-records";
import { COLD_BREW, OAT_BAR, renderOrders, REP } from "./render-orders";

export const DISTRIBUTOR = buildDistributor([
  buildStockLevel(COLD_BREW, 120),
  buildStockLevel(OAT_BAR, -3),
]);
export const OUTLET = buildClient({ name: "Maple Street Market", distributorId: DISTRIBUTOR.id });

export function buildSecondaryOrder(qty, fields = {}) {
  return buildOrder(REP, OUTLET, [buildOrderLine(COLD_BREW, { qty })], {
    status: "confirmed",
    channel: "secondary",
    distributorId: DISTRIBUTOR.id,
    distributorName: DISTRIBUTOR.name,
    ...fields,
  });
}

function addDistributorRoutes(server) {
  server.addRoute("POST /stock-counts", ({ body: { lines, ...fields } }) => {
    const storedLines = lines.map((line) => ({ ...line, expectedQty: null }));
    const count = buildStockCount(REP, DISTRIBUTOR, storedLines, fields);
    return { status: 201, body: server.records.put("stock-counts", count) };
  });
  server.addRoute("POST /orders/deliver", ({ body: { orderIds } }) => {
    const now = new Date().toISOString();
    const fields = { deliveredAt: now, deliveryReceivedAt: now };
    const orders = orderIds.map((id) => server.records.put("orders", { id, ...fields }));
    return { status: 200, body: { orders } };
  });
}

/** Renders the app with a distributor and its outlet, unless `records` replaces them. */
export function renderDistributors({ records = {}, ...options }) {
  return renderOrders({
    ...options,
    records: { clients: [DISTRIBUTOR, OUTLET], ...records },
    prepare: ({ server }) => addDistributorRoutes(server),
  });
}
