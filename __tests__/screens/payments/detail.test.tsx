import { screen } from "expo-router/testing-library";

import { buildPayment } from "@/__tests__/support/payment-records";
import { CLIENT, MANAGER, renderPayments, REP } from "@/__tests__/support/render-payments";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

const VOIDED = { status: "voided", voidReason: "Bounced", voidedAt: "2027-03-01T08:30:00.000Z" };

function openPayment(member, fields = {}, suffix = "") {
  const payment = buildPayment(REP, CLIENT, fields);
  const route = `/payments/${payment.id}${suffix}`;
  return renderPayments({ member, route, records: { payments: [payment] } });
}

async function shareReceipt(fields) {
  const { adapters } = await openPayment(REP, fields);
  await pressButton("Share receipt");
  return adapters.sharing.state.getState().files[0].text;
}

test("the receipt names its number, the client, the rep and the amount", async () => {
  const text = await shareReceipt({ id: "ab12cd34-0000-4000-8000-000000000000" });
  expect(text).toMatch(/Receipt AB12CD34.*Maple Street Market.*Amara Obi.*\$100\.00/s);
});

test("a reference stays text in the receipt", async () => {
  expect(await shareReceipt({ reference: "<b>7</b>" })).toContain("&#60;b&#62;7&#60;/b&#62;");
});

test("a voided payment's receipt says so", async () => {
  expect(await shareReceipt(VOIDED)).toContain("This payment was voided.");
});

test("a rep cannot void a payment", async () => {
  await openPayment(REP);
  expect(screen.queryByRole("button", { name: "Void payment" })).toBeNull();
});

test("an accepted payment's correction route shows the payment", async () => {
  await openPayment(REP, {}, "/correct");
  expect(screen.getByRole("button", { name: "Share receipt" })).toBeOnTheScreen();
});

test("a manager voids a payment with a reason", async () => {
  const { listBodies } = await openPayment(MANAGER);
  await pressButton("Void payment");
  await fillFields({ Reason: "Entered twice" });
  await pressButton("Void $100.00");
  expect(listBodies("POST /payments/*/void")).toEqual([{ reason: "Entered twice" }]);
  expect(screen.getByText("Reason: Entered twice")).toBeOnTheScreen();
});

test("My payments sums today's payments that are not voided", async () => {
  const payments = [{}, VOIDED, { enteredAt: "2027-02-26T08:00:00.000Z" }].map((fields) =>
    buildPayment(REP, CLIENT, fields),
  );
  await renderPayments({ route: "/my-payments", records: { payments } });
  expect(screen.getByLabelText("Collected today · 1 payment: $100.00")).toBeOnTheScreen();
});
