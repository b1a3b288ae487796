import { screen } from "expo-router/testing-library";

import { buildPayment } from "@/__tests__/support/payment-records";
import { CLIENT, MANAGER, renderPayments, REP } from "@/__tests__/support/render-payments";
import { pressButton, pressElement } from "@/__tests__/support/user-actions";

const TOTALS = {
  paymentCount: 1,
  total: "100.00",
  cash: "100.00",
  cheque: "0.00",
  transfer: "0.00",
};
const DEBTOR = {
  clientId: CLIENT.id,
  name: CLIENT.name,
  archived: false,
  balanceDue: "310.00",
  creditLimit: "250.00",
  lastPaymentDate: null,
};

async function openCollections() {
  const app = await renderPayments({
    member: MANAGER,
    route: "/more",
    records: { payments: [buildPayment(REP, CLIENT)] },
    handlers: {
      "GET /payments/collections": {
        items: [{ ...TOTALS, date: "2027-03-01", memberId: REP.id }],
        nextCursor: null,
      },
      "GET /payments/collection-totals": TOTALS,
      "GET /debtors": { items: [DEBTOR], nextCursor: null },
      "GET /debtors/totals": { clientCount: 1, overLimitCount: 1, total: "310.00" },
    },
  });
  await pressButton(/Collections/);
  return app;
}

test("Collections starts with the current month", async () => {
  const { server } = await openCollections();
  const [{ query }] = server.listRequests("GET /payments/collections");
  expect(Object.fromEntries(query)).toEqual({ from: "2027-03-01", to: "2027-03-01" });
});

test("a rep's day opens its payments", async () => {
  await openCollections();
  await pressButton(/Amara Obi/);
  expect(screen.getByRole("button", { name: "Maple Street Market" })).toBeOnTheScreen();
});

test("Owed marks a client that is over its credit limit", async () => {
  await openCollections();
  await pressElement(screen.getByRole("tab", { name: "Owed" }));
  expect(screen.getByText("$60.00 over limit")).toBeOnTheScreen();
});

test("a rep cannot open Collections", async () => {
  await renderPayments({ route: "/collections" });
  expect(screen.queryByRole("tab", { name: "Owed" })).toBeNull();
});
