import { createFakeAdapters } from "@/dev/fakes";

function createAdapters() {
  return createFakeAdapters({ fetch: async () => new Response(null, { status: 204 }) });
}

test("the storage fake writes a value over 2 MB but cannot read it, as on Android", async () => {
  const { storage } = createAdapters();

  await storage.setItem("clients", "x".repeat(3_000_000));

  await expect(storage.getItem("clients")).rejects.toThrow("CursorWindow");
});

test("a request in airplane mode fails with an error that is not a TypeError", async () => {
  const { network } = createAdapters();
  network.setAirplaneMode(true);

  const error = await network.fetch(new Request("https://api.example.com/me")).catch((e) => e);

  expect(error.name).toBe("Error");
});

test("airplane mode closes an open socket", async () => {
  const { network } = createAdapters();
  const socket = network.createWebSocket("wss://api.example.com/events");
  const closeEvent = new Promise((resolve) => socket.addEventListener("close", resolve));

  network.setAirplaneMode(true);

  expect(await closeEvent).toMatchObject({ code: 1006 });
});
