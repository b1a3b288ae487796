import { buildClient } from "@/__tests__/support/client-records";
import {
  buildLedgerSummary,
  buildPayment,
  buildStatementEntry,
} from "@/__tests__/support/payment-records";
import { calculateBalance, calculateLimitExcess } from "@/utils/balance";
import { mergeStatement } from "@/utils/statement";

const rep = { id: "rep" };
const client = buildClient({
  revision: 10,
  openingBalance: "200.00",
  summary: buildLedgerSummary({
    orderTotal: "472.50",
    paymentTotal: "362.50",
    lastPaymentDate: "2027-02-21",
  }),
});

test.each([
  ["an unsent payment is subtracted", { revision: 0 }, "210.00"],
  ["a payment newer than the summary is subtracted", { revision: 11 }, "210.00"],
  ["a payment in the summary is not subtracted again", { revision: 10 }, "310.00"],
  ["a voided payment is not subtracted", { revision: 11, status: "voided" }, "310.00"],
  ["another client's payment is not subtracted", { revision: 0, clientId: "other" }, "310.00"],
  ["an overpayment gives a negative balance", { revision: 0, amount: "310.10" }, "-0.10"],
])("%s", (_, fields, expectedAmount) => {
  const payments = [buildPayment(rep, client, fields)];
  expect(calculateBalance(client, payments).amountDue).toBe(expectedAmount);
});

test("an unsent payment from an unsent client is subtracted", () => {
  const newClient = buildClient({ revision: 0 });
  const payments = [buildPayment(rep, newClient, { revision: 0 })];
  expect(calculateBalance(newClient, payments).amountDue).toBe("-100.00");
});

test("an unsent payment sets the last payment date", () => {
  const payments = [buildPayment(rep, client, { revision: 0 })];
  expect(calculateBalance(client, payments).lastPaymentDate).toBe("2027-03-01");
});

test.each([
  [null, "9000.00", null],
  ["500.00", "190.00", null],
  ["500.00", "190.01", "0.01"],
  ["0.00", "0.00", "310.00"],
])("with the limit %s, an order of %s has the excess %s", (creditLimit, total, expectedExcess) => {
  expect(calculateLimitExcess({ amountDue: "310.00", creditLimit }, total)).toBe(expectedExcess);
});

test("a payment that the statement holds is listed once", () => {
  const payment = buildPayment(rep, client);
  const entries = [buildStatementEntry({ id: payment.id })];
  expect(mergeStatement(entries, [payment], false)).toEqual(entries);
});

test("a payment that belongs on a later page is left out", () => {
  const payment = buildPayment(rep, client, { enteredAt: "2027-01-05T08:00:00.000Z" });
  expect(mergeStatement([buildStatementEntry()], [payment], true)).toHaveLength(1);
});
