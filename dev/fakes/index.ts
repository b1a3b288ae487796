import type { Adapters, KeyValueStorage } from "@/adapters/types";

import { createFakeCrashReporter, type FakeCrashReporter } from "./crash-reporter";
import { createFakeLifecycle, type FakeLifecycle } from "./lifecycle";
import { createFakeNetwork, type FakeNetwork, type NetworkTransport } from "./network";
import {
  createFakeSecureStorage,
  createFakeStorage,
  type FakeSecureStorage,
  type FakeStorage,
} from "./storage";

/** The adapters, with the controls that tests and the preview use. */
export interface FakeAdapters extends Adapters {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  crashReporter: FakeCrashReporter;
}

export interface FakeAdapterOptions extends NetworkTransport {
  apiUrl?: string;
  /** Returns the store behind the fake called `name`. The default is a new store in memory. */
  openStorage?(name: string): KeyValueStorage;
}

export function createFakeAdapters(options: FakeAdapterOptions): FakeAdapters {
  return {
    config: { apiUrl: options.apiUrl ?? "https://api.example.com", appVersion: "1.0.0" },
    storage: createFakeStorage(options.openStorage?.("storage")),
    secureStorage: createFakeSecureStorage(options.openStorage?.("secure-storage")),
    network: createFakeNetwork(options),
    lifecycle: createFakeLifecycle(),
    crashReporter: createFakeCrashReporter(),
    createUuid: () => crypto.randomUUID(),
  };
}
