import type { Adapters, KeyValueStorage } from "@/adapters/types";

import { createFakeBattery, type FakeBattery } from "./battery";
import { createFakeCamera, type FakeCamera } from "./camera";
import { createFakeCrashReporter, type FakeCrashReporter } from "./crash-reporter";
import {
  createFakeDocumentPicker,
  createFakePrinter,
  createFakeSharing,
  type FakeDocument,
  type FakeDocumentPicker,
  type FakeSharing,
} from "./documents";
import { createFakeFiles, type FakeFiles } from "./files";
import { createFakeLifecycle, type FakeLifecycle } from "./lifecycle";
import { createFakeLocation, type FakeLocation } from "./location";
import { createFakeNetwork, type FakeNetwork, type NetworkTransport } from "./network";
import { createFakeNotifications, type FakeNotifications } from "./notifications";
import { createFakePushGateway, type FakePushGateway } from "./push-gateway";
import {
  createFakeSecureStorage,
  createFakeStorage,
  type FakeSecureStorage,
  type FakeStorage,
} from "./storage";

/** The adapters that run in plain Node, with their controls. views.ts holds the other two. */
export interface FakeAdapters extends Omit<Adapters, "datePicker" | "map"> {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  crashReporter: FakeCrashReporter;
  location: FakeLocation;
  battery: FakeBattery;
  notifications: FakeNotifications;
  pushGateway: FakePushGateway;
  files: FakeFiles;
  camera: FakeCamera;
  documentPicker: FakeDocumentPicker;
  sharing: FakeSharing;
}

export interface FakeAdapterOptions extends NetworkTransport {
  apiUrl?: string;
  /** Returns the store behind the fake called `name`. The default is a new store in memory. */
  openStorage?(name: string): KeyValueStorage;
  /** Returns the JPEG that the camera takes. */
  drawPhoto?(): Promise<Uint8Array>;
  chooseDocument?(): Promise<FakeDocument | null>;
}

export function createFakeAdapters(options: FakeAdapterOptions): FakeAdapters {
  const lifecycle = createFakeLifecycle();
  const location = createFakeLocation();
  lifecycle.subscribeToForeground((isForeground) => location.state.setState({ isForeground }));
  const network = createFakeNetwork(options);
  const files = createFakeFiles(network, options.openStorage?.("files"));
  const pushGateway = createFakePushGateway();
  return {
    config: { apiUrl: options.apiUrl ?? "https://api.example.com", appVersion: "1.0.0" },
    storage: createFakeStorage(options.openStorage?.("storage")),
    secureStorage: createFakeSecureStorage(options.openStorage?.("secure-storage")),
    network,
    lifecycle,
    crashReporter: createFakeCrashReporter(),
    location,
    battery: createFakeBattery(),
    notifications: createFakeNotifications(),
    pushGateway,
    createPushGateway: () => pushGateway,
    getCurrencyCode: () => "USD",
    getLanguageTag: () => "en-US",
    files,
    camera: createFakeCamera(files, options.drawPhoto),
    documentPicker: createFakeDocumentPicker(files, options.chooseDocument),
    sharing: createFakeSharing(files),
    printer: createFakePrinter(files),
    createUuid: () => crypto.randomUUID(),
  };
}
