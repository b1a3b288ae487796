import { act, screen } from "expo-router/testing-library";

import { advanceAppTime } from "@/__tests__/support/render-app";
import { CLIENT, renderPayments, savePayment } from "@/__tests__/support/render-payments";
import { IN_PROGRESS, renderVisits } from "@/__tests__/support/render-visits";
import { chooseOption, fillFields, pressButton } from "@/__tests__/support/user-actions";

const CREATE_ROUTE = "POST /payments";

async function openForm() {
  const app = await renderPayments({ route: `/clients/${CLIENT.id}` });
  await pressButton("Record payment");
  return app;
}

test("a cheque is sent with its number", async () => {
  const { listBodies } = await openForm();
  await chooseOption("Cheque");
  await fillFields({ Amount: "80,5", "Cheque number": "004512" });
  await savePayment();
  expect(listBodies(CREATE_ROUTE)).toMatchObject([
    { clientId: CLIENT.id, amount: "80.50", method: "cheque", reference: "004512" },
  ]);
});

test("a payment from the visit's tile is linked to the visit", async () => {
  const stops = [{ name: "Harbor Pharmacy", visit: IN_PROGRESS }];
  const { server, visits } = await renderVisits({ stops, isDetailOpen: true });
  server.injectFault(CREATE_ROUTE, { type: "dropRequest" });
  await pressButton("Payment");
  await fillFields({ Amount: "20" });
  await savePayment();
  expect(server.listRequests(CREATE_ROUTE)[0].body.visitId).toBe(visits[0].id);
});

test("a negative amount is refused under its field", async () => {
  await openForm();
  await fillFields({ Amount: "-5" });
  await pressButton("Record payment");
  expect(screen.getByText("Enter 0.01 or more.")).toBeOnTheScreen();
});

test("a transfer without a reference is refused under its field", async () => {
  await openForm();
  await chooseOption("Transfer");
  await fillFields({ Amount: "5" });
  await pressButton("Record payment");
  expect(screen.getByText("Enter the transfer reference.")).toBeOnTheScreen();
});

test("Pay in full enters the balance due", async () => {
  await openForm();
  await pressButton("Pay in full");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("310.00");
});

test("an offline overpayment shows as credit", async () => {
  const { adapters } = await openForm();
  await act(async () => adapters.network.setAirplaneMode(true));
  await fillFields({ Amount: "350" });
  await savePayment();
  expect(screen.getByRole("button", { name: /In credit \$40\.00/ })).toBeOnTheScreen();
});

test("typed input is restored when the form opens again", async () => {
  await openForm();
  await fillFields({ Amount: "75" });
  await pressButton("Back");
  await pressButton("Record payment");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("75");
});

test("the form is blank after a payment was saved", async () => {
  await openForm();
  await fillFields({ Amount: "75" });
  await savePayment();
  await pressButton("Back");
  await pressButton("Record payment");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
});

test("Done leaves a saved payment for the screen that opened its form", async () => {
  await openForm();
  await fillFields({ Amount: "75" });
  await savePayment();

  await pressButton("Done");

  expect(screen).toHavePathname(`/clients/${CLIENT.id}`);
});

test("a refused payment is corrected under its id", async () => {
  const { server, listBodies } = await openForm();
  server.injectFault(CREATE_ROUTE, { type: "refuse", status: 422, code: "validation_failed" }, 1);
  await fillFields({ Amount: "75" });
  await savePayment();
  await pressButton("Correct payment");
  await fillFields({ Amount: "57" });
  await savePayment();
  const [refused, corrected] = listBodies(CREATE_ROUTE);
  expect(corrected).toEqual({ ...refused, amount: "57.00" });
});

test("a payment whose photo was refused is sent once without it", async () => {
  const { server, listBodies } = await openForm();
  server.injectFault("POST /media", { type: "refuse", status: 422, code: "image_invalid" });
  await fillFields({ Amount: "75" });
  await pressButton("Add photo");
  await pressButton("Take photo");
  await advanceAppTime(500);
  await savePayment();
  await pressButton("Correct payment");
  await pressButton(/^Remove/);
  await savePayment();
  expect(listBodies(CREATE_ROUTE)).toMatchObject([{ amount: "75.00", photoUrl: null }]);
});
