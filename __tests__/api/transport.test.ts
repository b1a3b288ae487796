import { createTransport } from "@/services/api/transport";

/** Sends a request whose headers arrive at once, and whose body takes `bodyDurationMs`. */
async function receiveSlowBody(bodyDurationMs) {
  jest.useFakeTimers();
  const fetch = async (_url, { signal }) => ({
    ok: true,
    status: 200,
    headers: new Headers({ "X-Server-Time": "2027-03-01T09:00Z" }),
    text: () =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, bodyDurationMs, "page");
        signal.addEventListener("abort", () => reject(new Error("Request aborted")));
      }),
  });
  const transport = createTransport({ apiUrl: "", network: { fetch }, onServerTime: () => {} });
  const outcome = transport({ method: "GET", path: "/sync" }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(bodyDurationMs);
  return outcome;
}

test("a body that takes 90 s on a slow connection is received", async () => {
  expect(await receiveSlowBody(90_000)).toBe("page");
});

test("a body that stalls for over 2 minutes is a network error", async () => {
  expect(await receiveSlowBody(121_000)).toMatchObject({ name: "NetworkError" });
});
