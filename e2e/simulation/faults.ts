import type { KeyValueStorage, NetworkAdapter } from "@/adapters/types";

import type { Random } from "./random";

const NETWORK_FAULT_PROBABILITY = 0.3;
const STORAGE_FAULT_PROBABILITY = 0.03;
const CLOCK_SKEWS_MS = [-90 * 60_000, 0, 90 * 60_000];

export const getRealTime = Date.now;

type Fetch = NetworkAdapter["fetch"];

/** One run of the app's process. After a kill, none of its I/O completes. */
export interface AppProcess {
  isKilled: boolean;
  hasFaults: boolean;
  kill(): void;
}

export class DiskFullError extends Error {}

function hangForever<T>(): Promise<T> {
  return new Promise(() => undefined);
}

function createErrorResponse(status: number): Response {
  const headers = { "X-Server-Time": new Date().toISOString() };
  return Response.json({ code: "internal_error", message: "", fields: {} }, { status, headers });
}

const NETWORK_FAULTS: Record<string, Fetch> = {
  lostRequest: () => Promise.reject(new Error("Request lost")),
  lostResponse: (url, init) =>
    fetch(url, init).then(() => Promise.reject(new Error("Response lost"))),
  duplicate: async (url, init) => (await Promise.all([fetch(url, init), fetch(url, init)]))[1],
  errorAfterCommit: (url, init) => fetch(url, init).then(() => createErrorResponse(500)),
  unavailable: async () => createErrorResponse(503),
  captivePortal: async () => new Response("<html>Sign in to Wi-Fi</html>"),
  expiredToken: (url, init) =>
    fetch(url, { ...init, headers: { ...init.headers, authorization: "Bearer expired" } }),
};

export function createFaultyFetch(process: AppProcess, random: Random): Fetch {
  return async (url, init) => {
    if (process.isKilled) return hangForever();
    const hasFault = process.hasFaults && random.drawChance(NETWORK_FAULT_PROBABILITY);
    const send = hasFault ? random.drawElement(Object.values(NETWORK_FAULTS))! : fetch;
    return send(url, init);
  };
}

/** A write can meet a full disk, or an app kill just before or just after it. */
export function createFaultyStorage(
  storage: KeyValueStorage,
  process: AppProcess,
  random: Random,
): KeyValueStorage {
  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (process.isKilled) return hangForever();
    if (!process.hasFaults || !random.drawChance(STORAGE_FAULT_PROBABILITY)) return write();
    const fault = random.drawElement(["diskFull", "killBefore", "killAfter"]);
    if (fault === "diskFull") throw new DiskFullError();
    if (fault === "killAfter") await write();
    process.kill();
    return hangForever();
  }

  return {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
  };
}

/** Sets the clock of every simulated phone wrong, or right again. */
export function changePhoneClocks(random: Random): void {
  const skewMs = random.drawElement(CLOCK_SKEWS_MS)!;
  Date.now = () => getRealTime() + skewMs;
}

export function restorePhoneClocks(): void {
  Date.now = getRealTime;
}
