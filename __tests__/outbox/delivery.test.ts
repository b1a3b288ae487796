import { countRecords } from "@/services/outbox/outbox-item";

import { advanceTime, exhaustAttempts, startPhone } from "../support/sync-phone";

test("a record made offline is shown at once", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);

  await phone.create("expenses", { amount: "12.00" });

  expect(await phone.read("expenses")).toMatchObject([{ amount: "12.00" }]);
});

test("a record made offline survives a restart and is sent on reconnection", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);
  await phone.create("expenses", { amount: "12.00" });

  await phone.launch({ isOffline: true });
  await phone.setOffline(false);

  expect(phone.server.records.list("expenses")).toMatchObject([{ amount: "12.00" }]);
  expect(phone.items).toEqual([]);
});

test("items are sent oldest first", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);
  for (const note of ["first", "second", "third"]) await phone.create("expenses", { note });

  await phone.setOffline(false);

  const notes = phone.server.listRequests("POST /expenses").map(({ body }) => body.note);
  expect(notes).toEqual(["first", "second", "third"]);
});

test("a write is rejected when the disk is full, and is not shown", async () => {
  const phone = await startPhone();
  await phone.read("expenses");
  phone.adapters.storage.setWriteError(new Error("disk full"));

  await expect(phone.create("expenses")).rejects.toMatchObject({ name: "StorageError" });
  expect(await phone.read("expenses")).toEqual([]);
});

test("a lost response is retried with the same key and creates one record", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /expenses", { type: "dropResponse" }, 1);

  await phone.create("expenses");
  await advanceTime(2_000);

  const requests = phone.server.listRequests("POST /expenses");
  expect(requests).toHaveLength(2);
  expect(new Set(requests.map(({ headers }) => headers.get("idempotency-key"))).size).toBe(1);
  expect(phone.items).toEqual([]);
});

test("a request that hangs times out and is retried", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /expenses", { type: "delay", delayMs: 600_000 }, 1);

  await phone.create("expenses");
  await advanceTime(30_000);
  await advanceTime(2_000);

  expect(phone.server.records.list("expenses")).toHaveLength(1);
});

test("a captive portal's 200 does not acknowledge an item", async () => {
  const phone = await startPhone();
  phone.server.injectFault("*", { type: "captivePortal" });

  await phone.create("expenses");

  expect(phone.items).toMatchObject([{ lastError: { kind: "network" } }]);
});

test("no attempt is counted while the phone is offline", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);
  await phone.create("expenses");

  await exhaustAttempts();

  expect(phone.items).toMatchObject([{ attempts: 0, isFailed: false }]);
});

test("an item fails after 5 server errors", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /expenses", { type: "refuse", status: 500, code: "internal" });

  await phone.create("expenses");
  await exhaustAttempts();
  await phone.synchronize();

  expect(phone.items).toMatchObject([{ attempts: 5, isFailed: true }]);
  expect(phone.server.listRequests("POST /expenses")).toHaveLength(5);
});

test("a failed item is sent after a retry by hand", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /expenses", { type: "refuse", status: 500, code: "internal" }, 5);
  await phone.create("expenses");
  await exhaustAttempts();

  await phone.workspace.queue.retry(() => true);
  await advanceTime();

  expect(phone.server.records.list("expenses")).toHaveLength(1);
});

test.each([
  [{ type: "dropRequest" }],
  [{ type: "refuse", status: 429, code: "rate_limited" }],
  [{ type: "refuse", status: 503, code: "unavailable" }],
])("an item that failed for %j is queued again when the server responds", async (fault) => {
  const phone = await startPhone();
  phone.server.injectFault("*", fault);
  await phone.create("expenses");
  await exhaustAttempts();
  expect(phone.items).toMatchObject([{ isFailed: true }]);

  phone.server.clearFaults();
  await phone.synchronize();

  expect(phone.server.records.list("expenses")).toHaveLength(1);
});

test("an item stays queued until the server's record is stored", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);
  await phone.create("expenses");
  phone.adapters.storage.setWriteError(new Error("disk full"));

  await phone.setOffline(false);

  expect(phone.server.records.list("expenses")).toHaveLength(1);
  expect(phone.items).toHaveLength(1);
});

test("several changes to one record count as one pending record", async () => {
  const phone = await startPhone();
  await phone.setOffline(true);

  const expense = await phone.create("expenses");
  await phone.update("expenses", expense, { note: "Lunch" });

  expect(countRecords(phone.items)).toBe(1);
});

test("a failure is reported without the record's contents", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /expenses", { type: "refuse", status: 422, code: "invalid" });

  await phone.create("expenses", { note: "private note" });

  expect(phone.adapters.crashReporter.reports).toHaveLength(1);
  expect(JSON.stringify(phone.adapters.crashReporter.reports)).not.toContain("private note");
});
