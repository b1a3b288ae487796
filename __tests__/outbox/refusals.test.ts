import { advanceTime, startPhone } from "../support/sync-phone";

const REFUSAL = { type: "refuse", status: 422, code: "validation_failed" };

async function startWithRefusedClient() {
  const phone = await startPhone();
  phone.server.injectFault("POST /clients", REFUSAL, 1);
  const client = await phone.create("clients", { name: "Corner Basket", code: "bad" });
  return { phone, client };
}

test("a refused item fails at once and stays visible", async () => {
  const { phone } = await startWithRefusedClient();

  expect(phone.items).toMatchObject([{ attempts: 1, isFailed: true }]);
  expect(await phone.read("clients")).toHaveLength(1);
});

test("a refused item does not delay an unrelated record", async () => {
  const { phone } = await startWithRefusedClient();

  await phone.create("orders");

  expect(phone.server.records.list("orders")).toHaveLength(1);
});

test("a refused item holds back a record that refers to it", async () => {
  const { phone, client } = await startWithRefusedClient();

  await phone.create("orders", { clientId: client.id });

  expect(phone.server.listRequests("POST /orders")).toEqual([]);
});

test("a refused item holds back a record that declares the dependency", async () => {
  const { phone, client } = await startWithRefusedClient();

  await phone.create("visits", {}, { dependsOn: [client.id] });

  expect(phone.server.listRequests("POST /visits")).toEqual([]);
});

test("a correction has a new key and keeps the record id and entry time", async () => {
  const { phone, client } = await startWithRefusedClient();
  await advanceTime(5_000);

  await phone.update("clients", client, { code: "good" }, { isCorrection: true });

  const [refused, corrected] = phone.server.listRequests("POST /clients");
  expect(corrected.body).toEqual({ id: client.id, name: "Corner Basket", code: "good" });
  expect(corrected.headers.get("x-changed-at")).toBe(refused.headers.get("x-changed-at"));
  expect(corrected.headers.get("idempotency-key")).not.toBe(refused.headers.get("idempotency-key"));
});

test("a correction releases the records that it held back", async () => {
  const { phone, client } = await startWithRefusedClient();
  await phone.create("orders", { clientId: client.id });

  await phone.update("clients", client, { code: "good" }, { isCorrection: true });

  expect(phone.server.records.list("orders")).toHaveLength(1);
});

test("an edit that was held back does not undo a correction", async () => {
  const { phone, client } = await startWithRefusedClient();
  await phone.update("clients", client, { code: "also bad" });

  await phone.update("clients", client, { code: "good" }, { isCorrection: true });

  expect(phone.server.records.get("clients", client.id)).toMatchObject({ code: "good" });
});

test("discarding an item removes the records that refer to it, and no other", async () => {
  const { phone, client } = await startWithRefusedClient();
  await phone.setOffline(true);
  const visit = await phone.create("visits", { clientId: client.id });
  await phone.create("orders", { visitId: visit.id });
  await phone.create("expenses");

  await phone.workspace.queue.discard(phone.items[0]);

  expect(phone.items).toMatchObject([{ entity: "expenses" }]);
});

test("discarding a refused edit shows the server's value again", async () => {
  const phone = await startPhone();
  const client = await phone.create("clients", { name: "Corner Basket" });
  phone.server.injectFault("PATCH /clients/*", REFUSAL);
  await phone.update("clients", client, { name: "" });

  await phone.workspace.queue.discard(phone.items[0]);

  expect(await phone.read("clients")).toMatchObject([{ name: "Corner Basket" }]);
});

test("a record that the server has locked shows the server's values", async () => {
  const phone = await startPhone();
  const expense = await phone.create("expenses", { amount: "10.00" });
  phone.server.injectFault("PATCH /expenses/*", { ...REFUSAL, code: "expense_locked" });

  await phone.update("expenses", expense, { amount: "20.00" });
  await phone.update("expenses", expense, { amount: "30.00" });

  expect(await phone.read("expenses")).toMatchObject([{ amount: "10.00" }]);
});
