import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type { LocationAdapter, LocationPermission, Position } from "@/adapters/location";
import {
  MAX_LAST_KNOWN_POSITION_AGE_MS,
  POSITION_TIMEOUT_MS,
  SAMPLE_INTERVAL_MS,
} from "@/constants/tracking";
import { resolveWithin } from "@/utils/timeout";

const TASK_NAME = "fieldround-location-updates";

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) {
    return response.canAskAgain ? "undetermined" : "denied";
  }
  const isApproximate =
    response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse";
  return isApproximate ? "approximate" : "precise";
}

/** Returns null for an invalid fix, which iOS marks with a negative accuracy. */
function toPosition({ coords, timestamp, mocked }: Location.LocationObject): Position | null {
  if (coords.accuracy === null || coords.accuracy < 0) {
    return null;
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    mocked: mocked ?? false,
  };
}

/** `getCurrentPositionAsync` has no timeout of its own, and rejects when it finds no fix. */
function requestFreshLocation(): Promise<Location.LocationObject | null> {
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // With network location off, Android would show a dialog and use no GPS after a refusal.
    mayShowUserSettingsDialog: false,
  });
  return resolveWithin(request, POSITION_TIMEOUT_MS).catch(() => null);
}

export const nativeLocation: LocationAdapter = {
  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    const response = await Location.requestForegroundPermissionsAsync();
    return response.granted ? toPermission(response) : "denied";
  },

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getCurrentPosition() {
    const location =
      (await requestFreshLocation()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_POSITION_AGE_MS }));
    return location && toPosition(location);
  },

  defineBackgroundTask(handlePositions) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) =>
      // The handler also runs after a provider error, so that it can stop tracking at day end.
      handlePositions(error ? [] : data.locations.flatMap((item) => toPosition(item) ?? [])),
    );
  },

  // Android treats the two intervals as minimums and iOS ignores `timeInterval`, so the options
  // only set the sampling rate. services/tracking decides which samples become pings.
  startUpdates: (notice) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: SAMPLE_INTERVAL_MS,
      distanceInterval: 0,
      deferredUpdatesInterval: SAMPLE_INTERVAL_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  openAppSettings: () => Linking.openSettings(),

  openServicesSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
