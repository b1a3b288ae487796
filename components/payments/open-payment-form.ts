import { router } from "expo-router";

export type NewPaymentParams = { clientId: string; visitId?: string };

export function openPaymentForm(params: NewPaymentParams): void {
  router.push({ pathname: "/payments/new", params });
}
