import { createFakeCrashReporter } from "@/dev/fakes/crash-reporter";
import { createFakeStorage } from "@/dev/fakes/storage";
import { StoredCollection } from "@/services/storage/stored-collection";

function createCollection(storage) {
  const adapters = { storage, crashReporter: createFakeCrashReporter() };
  return new StoredCollection(adapters, "values/", (value) => value.id);
}

function createValues(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `${index}`, text: "x".repeat(450) }));
}

test("9 MB of values reads back in order within Android's value limit", async () => {
  const storage = createFakeStorage();
  const put = createValues(20_000);
  await createCollection(storage).change(() => ({ put }));

  const reopened = createCollection(storage);
  await reopened.load();

  expect([...reopened.values.keys()]).toEqual(put.map(({ id }) => id));
});

test("changing one value is one storage write", async () => {
  const storage = createFakeStorage();
  const collection = createCollection(storage);
  await collection.change(() => ({ put: createValues(1_000) }));
  const setItem = jest.spyOn(storage, "setItem");

  await collection.change(() => ({ put: [{ id: "500", text: "changed" }] }));

  expect(setItem).toHaveBeenCalledTimes(1);
});

test("values that could not be read are not overwritten", async () => {
  const storage = createFakeStorage();
  await createCollection(storage).change(() => ({ put: [{ id: "old" }] }));
  const collection = createCollection(storage);
  storage.setReadError(new Error("unreadable"));
  await expect(collection.change(() => ({ put: [{ id: "new" }] }))).rejects.toThrow("unreadable");

  storage.setReadError(null);
  await collection.load();

  expect([...collection.values.keys()]).toEqual(["old"]);
});

test("a corrupt chunk is kept under another key", async () => {
  const storage = createFakeStorage();
  await storage.setItem("values/0", '[{"id":');

  await createCollection(storage).change(() => ({ put: [{ id: "new" }] }));

  const corruptKey = (await storage.getAllKeys()).find((key) => key.endsWith(".corrupt"));
  expect(await storage.getItem(corruptKey)).toBe('[{"id":');
});

describe("values that grow", () => {
  const growValues = (values) => values.map(({ id }) => ({ id, text: "y".repeat(20_000) }));

  async function createGrownCollection(storage) {
    const collection = createCollection(storage);
    await collection.change(() => ({ put: createValues(200) }));
    await collection.change((values) => ({ put: growValues([...values.values()]) }));
    return collection;
  }

  async function readValues(storage) {
    const collection = createCollection(storage);
    await collection.load();
    return collection.values;
  }

  test("stay within Android's value limit", async () => {
    const storage = createFakeStorage();

    const collection = await createGrownCollection(storage);

    expect(await readValues(storage)).toEqual(collection.values);
    expect(collection.values.get("199").text).toHaveLength(20_000);
  });

  test("do not come back from their old chunk after a removal", async () => {
    const storage = createFakeStorage();
    await createGrownCollection(storage);

    await createCollection(storage).change(() => ({ remove: ["199"] }));

    expect((await readValues(storage)).has("199")).toBe(false);
  });

  test.each([1, 2, 3])("are all kept when write %i of their move fails", async (writeNumber) => {
    const storage = createFakeStorage();
    const collection = createCollection(storage);
    await collection.change(() => ({ put: createValues(200) }));
    const { setItem } = storage;
    let writeCount = 0;
    storage.setItem = (key, text) =>
      ++writeCount === writeNumber ? Promise.reject(new Error("disk full")) : setItem(key, text);

    const change = collection.change((values) => ({ put: growValues([...values.values()]) }));

    await expect(change).rejects.toMatchObject({ name: "StorageError" });
    expect((await readValues(storage)).size).toBe(200);
  });
});

test("a removal that fails is a storage error", async () => {
  const storage = createFakeStorage();
  const collection = createCollection(storage);
  await collection.change(() => ({ put: [{ id: "only" }] }));
  storage.setWriteError(new Error("disk full"));

  const removal = collection.change(() => ({ remove: ["only"] }));

  await expect(removal).rejects.toMatchObject({ name: "StorageError" });
});
