import { router } from "expo-router";

export type NewOrderParams = {
  clientId: string;
  visitId?: string;
  repeat?: "1";
  /** The products to add to the order, separated by commas. */
  productIds?: string;
};

export function openOrderForm(params: NewOrderParams): void {
  router.push({ pathname: "/orders/new", params });
}
