export function buildClient(fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    name: "Corner Basket",
    code: null,
    type: "retailer",
    address: "18 Maple Street",
    lat: 40.7,
    lng: -73.95,
    territoryId: null,
    distributorId: null,
    contactName: null,
    phone: null,
    openingBalance: "0.00",
    creditLimit: null,
    archived: false,
    status: "approved",
    createdBy: null,
    enteredAt: "2026-11-02T09:00:00.000Z",
    summary: null,
    ...fields,
  };
}

export function buildProduct(fields = {}) {
  return {
    id: crypto.randomUUID(),
    revision: 1,
    sku: "BEV-101",
    name: "Cold brew",
    category: null,
    unitPrice: "50.00",
    taxPct: "5.000",
    active: true,
    ...fields,
  };
}
