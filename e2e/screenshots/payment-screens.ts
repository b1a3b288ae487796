import type { Phone } from "../support/phone";
import { pressButton } from "./actions";
import type { Screen } from "./screens";

const BALANCE_ROW = /^(Balance due|In credit|Nothing due)/;

function openPayment(phone: Phone): Promise<void> {
  return pressButton(phone, /Cheque|Transfer/);
}

async function openStatement(phone: Phone): Promise<void> {
  await openPayment(phone);
  await pressButton(phone, BALANCE_ROW);
}

async function fillPaymentForm(phone: Phone): Promise<void> {
  await openStatement(phone);
  await pressButton(phone, "Record payment");
  await phone.page.getByLabel("Amount").fill("1234567.50");
}

export const REP_PAYMENT_SCREENS: Screen[] = [
  { route: "/my-payments" },
  { route: "/my-payments", name: "payment", prepare: openPayment },
  {
    route: "/my-payments",
    name: "payment-visit",
    async prepare(phone) {
      await openPayment(phone);
      await pressButton(phone, /^Received by/);
      await phone.page.getByRole("button", { name: BALANCE_ROW }).scrollIntoViewIfNeeded();
    },
  },
  { route: "/my-payments", name: "payment-statement", prepare: openStatement },
  { route: "/my-payments", name: "payment-form", prepare: fillPaymentForm },
  {
    route: "/my-payments",
    name: "payment-confirm",
    async prepare(phone) {
      await fillPaymentForm(phone);
      await pressButton(phone, "Record payment");
    },
  },
];

export const MANAGER_PAYMENT_SCREENS: Screen[] = [
  { route: "/collections" },
  {
    route: "/collections",
    name: "payment-void",
    async prepare(phone) {
      await pressButton(phone, /\d payments ·/);
      await pressButton(phone, /· (Cash|Cheque|Transfer)/);
      await pressButton(phone, "Void payment");
    },
  },
  {
    route: "/collections",
    name: "collections-day",
    prepare: (phone) => pressButton(phone, /\d payments ·/),
  },
  { route: "/collections?view=owed", name: "collections-owed" },
  {
    route: "/collections?view=owed",
    name: "collections-statement",
    prepare: (phone) => pressButton(phone, /over limit/),
  },
];
