import { router } from "expo-router";

export type NewOrderParams = { clientId: string; visitId?: string; repeat?: "1" };

export function openOrderForm(params: NewOrderParams): void {
  router.push({ pathname: "/orders/new", params });
}
