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
