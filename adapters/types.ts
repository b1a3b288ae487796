import type { DatePickerAdapter } from "./date-picker";
import type { CameraAdapter } from "./camera";
import type { DocumentPickerAdapter, FilesAdapter, PrinterAdapter, SharingAdapter } from "./files";
import type { LocationAdapter } from "./location";
import type { MapAdapter } from "./map";
import type { NotificationsAdapter } from "./notifications";
import type { PushGateway, ServerEventSource } from "./push-gateway";

/** The subset of AsyncStorage that the local store and the outbox use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface SecureStorage {
  /** Rejects when the keychain cannot be read, which does not mean that `key` is absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkAdapter {
  fetch(url: string, init: RequestInit): Promise<Response>;
  createWebSocket(url: string): WebSocket;
  /** Calls `listener` with the current state and on each change. The value is only a hint. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` with the current state and on each change. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** `metadata` holds codes and entity names only, never record contents. */
  reportError: (error: unknown, metadata?: Record<string, string | number>) => void;
}

export interface BatteryAdapter {
  /** Resolves to an integer from 0 to 100, or to null when the device does not report a level. */
  getPercentage(): Promise<number | null>;
}

export interface AppConfig {
  apiUrl: string;
  appVersion: string;
}

/** Every device capability that the app uses. Each entry point passes its own implementations. */
export interface Adapters {
  config: AppConfig;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkAdapter;
  lifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  location: LocationAdapter;
  battery: BatteryAdapter;
  notifications: NotificationsAdapter;
  createPushGateway(events: ServerEventSource): PushGateway;
  datePicker: DatePickerAdapter;
  map: MapAdapter;
  /** The ISO 4217 code of the phone's region, or null when the phone does not report one. */
  getCurrencyCode(): string | null;
  /** The BCP 47 tag of the phone's locale, for code that runs without React. */
  getLanguageTag(): string;
  files: FilesAdapter;
  camera: CameraAdapter;
  documentPicker: DocumentPickerAdapter;
  sharing: SharingAdapter;
  printer: PrinterAdapter;
  createUuid(): string;
}
