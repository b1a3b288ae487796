import { randomUUID } from "node:crypto";

import type { Client, Product, Schemas } from "@/types/entities";

import { requireData } from "./api";
import type { TestUser } from "./company";

export function createClient(
  user: TestUser,
  fields: Partial<Schemas["ClientCreate"]> = {},
): Promise<Client> {
  const defaults = { id: randomUUID(), name: "Corner Basket", address: "18 Maple Street" };
  return requireData(
    user.api.POST("/clients", { body: { ...defaults, type: "retailer", ...fields } }),
  );
}

export function createProduct(
  admin: TestUser,
  fields: Partial<Schemas["ProductCreate"]> = {},
): Promise<Product> {
  const id = randomUUID();
  const defaults = { id, sku: id.slice(0, 8), name: "Cold brew", unitPrice: "50.00", taxPct: "5" };
  return requireData(admin.api.POST("/products", { body: { ...defaults, ...fields } }));
}

export async function fetchClients(user: TestUser): Promise<Client[]> {
  return (await requireData(user.api.GET("/clients"))).items;
}
