import { randomUUID } from "node:crypto";

import type { Client, Order, Product } from "@/types/entities";

import { requireData } from "./api";
import type { TestUser } from "./company";

export function createOrder(user: TestUser, client: Client, product: Product): Promise<Order> {
  const { id: productId, name, unitPrice, taxPct } = product;
  const lines = [{ productId, name, unitPrice, taxPct, qty: 4 }];
  const body = { id: randomUUID(), clientId: client.id, status: "submitted" as const, lines };
  return requireData(user.api.POST("/orders", { body }));
}

export async function fetchOrders(user: TestUser): Promise<Order[]> {
  return (await requireData(user.api.GET("/orders"))).items;
}
