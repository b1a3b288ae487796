import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";

import type { Adapters } from "@/adapters/types";

import { nativeBattery } from "./battery";
import { readBuildConfig } from "./build-config";
import { nativeCamera } from "./camera";
import { startCrashReporter } from "./crash-reporter";
import { nativeDatePicker } from "./date-picker";
import { nativeDocumentPicker, nativePrinter, nativeSharing } from "./documents";
import { nativeFiles } from "./files";
import { appLifecycle } from "./lifecycle";
import { nativeLocation } from "./location";
import { createNativeMap } from "./map";
import { createNetworkAdapter } from "./network";
import { nativeNotifications } from "./notifications";
import { createSocketPushGateway } from "./push-gateway";
import { secureStorage } from "./secure-storage";

export function createNativeAdapters(): Adapters {
  const { apiUrl, appVersion, bugsnagApiKey, hasGoogleMapsKey } = readBuildConfig();
  // Bugsnag subscribes to NetInfo when it starts, so NetInfo is configured first.
  const network = createNetworkAdapter(apiUrl);
  const crashReporter = startCrashReporter(bugsnagApiKey);
  return {
    config: { apiUrl, appVersion },
    storage: AsyncStorage,
    secureStorage,
    network,
    lifecycle: appLifecycle,
    crashReporter,
    location: nativeLocation,
    battery: nativeBattery,
    notifications: nativeNotifications,
    createPushGateway: createSocketPushGateway,
    datePicker: nativeDatePicker,
    map: createNativeMap({ hasGoogleMapsKey }),
    getCurrencyCode: () => getLocales()[0].currencyCode,
    getLanguageTag: () => getLocales()[0].languageTag,
    files: nativeFiles,
    camera: nativeCamera,
    documentPicker: nativeDocumentPicker,
    sharing: nativeSharing,
    printer: nativePrinter,
    createUuid: randomUUID,
  };
}
