import { startPhone } from "../support/sync-phone";

function putClient(phone, fields = {}) {
  return phone.server.records.put("clients", { id: crypto.randomUUID(), ...fields });
}

test("a download follows every page", async () => {
  const phone = await startPhone();
  for (let index = 0; index < 250; index++) putClient(phone);

  await phone.synchronize();

  expect(await phone.read("clients")).toHaveLength(250);
});

test("downloaded records open after a restart without network", async () => {
  const phone = await startPhone();
  putClient(phone, { name: "Épicerie Étoile 🛒" });
  await phone.synchronize();

  await phone.launch({ isOffline: true });

  expect(await phone.read("clients")).toMatchObject([{ name: "Épicerie Étoile 🛒" }]);
});

test("a record that left the scope is removed", async () => {
  const phone = await startPhone();
  const client = putClient(phone);
  await phone.synchronize();

  phone.server.records.remove("clients", client.id);
  await phone.synchronize();

  expect(await phone.read("clients")).toEqual([]);
});

test("a new scope version replaces the store", async () => {
  const phone = await startPhone();
  const client = putClient(phone);
  await phone.synchronize();

  phone.server.records.remove("clients", client.id);
  const remaining = putClient(phone);
  phone.server.records.scopeVersion += 1;
  await phone.synchronize();

  expect(await phone.read("clients")).toEqual([remaining]);
});

test("a full download keeps unsent items", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /orders", { type: "refuse", status: 422, code: "invalid" });
  await phone.create("orders");

  phone.server.records.scopeVersion += 1;
  await phone.synchronize();

  expect(await phone.read("orders")).toHaveLength(1);
});

test("the cursor does not pass records that could not be stored", async () => {
  const phone = await startPhone();
  putClient(phone);
  phone.adapters.storage.setWriteError(new Error("disk full"));
  await phone.synchronize();

  phone.adapters.storage.setWriteError(null);
  await phone.synchronize();

  expect(await phone.read("clients")).toHaveLength(1);
});

test("a replayed response does not replace a newer revision", async () => {
  const phone = await startPhone();
  phone.server.injectFault("POST /clients", { type: "dropResponse" }, 1);
  const { id } = await phone.create("clients", { name: "Old name" });
  phone.server.records.put("clients", { id, name: "New name" });
  await phone.workspace.downloader.pull();

  await phone.synchronize();

  expect(await phone.read("clients")).toMatchObject([{ name: "New name" }]);
});

test("a record that a manager creates for a colleague stays out of the store", async () => {
  const phone = await startPhone();

  await phone.create("visits", { memberId: crypto.randomUUID() });

  expect(await phone.read("visits")).toEqual([]);
});

describe("a corrupt chunk", () => {
  async function startWithCorruptChunk() {
    const phone = await startPhone();
    putClient(phone);
    await phone.synchronize();
    await phone.adapters.storage.setItem(`${phone.workspace.storagePrefix}records/clients/0`, "[{");
    await phone.launch({ isOffline: true });
    await phone.read("clients");
    return phone;
  }

  test("has its records downloaded again", async () => {
    const phone = await startWithCorruptChunk();

    await phone.setOffline(false);

    expect(await phone.read("clients")).toHaveLength(1);
  });

  test("has its records downloaded again after a restart", async () => {
    const phone = await startWithCorruptChunk();
    await phone.launch({ isOffline: true });
    await phone.read("clients");

    await phone.setOffline(false);

    expect(await phone.read("clients")).toHaveLength(1);
  });

  test("causes one full download only", async () => {
    const phone = await startWithCorruptChunk();
    await phone.setOffline(false);
    await phone.launch();
    await phone.read("clients");

    await phone.synchronize();

    expect(phone.server.listRequests("GET /sync").at(-1).query.has("cursor")).toBe(true);
  });
});
