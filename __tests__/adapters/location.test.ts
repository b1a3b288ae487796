import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { nativeLocation } from "@/adapters/native/location";

jest.mock("expo-linking");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 41.88, longitude: -87.62, accuracy: 12 }, timestamp: 1000 };
const POSITION = { lat: 41.88, lng: -87.62, accuracyM: 12, timestamp: 1000, mocked: false };

beforeEach(() => {
  jest.useFakeTimers();
});

describe("permission", () => {
  test.each([
    ["precise", { granted: true, ios: { accuracy: "full" } }],
    ["precise", { granted: true, android: { accuracy: "fine" } }],
    ["approximate", { granted: true, ios: { accuracy: "reduced" } }],
    ["approximate", { granted: true, android: { accuracy: "coarse" } }],
    ["undetermined", { granted: false, canAskAgain: true }],
    ["denied", { granted: false, canAskAgain: false }],
  ])("is %s for %j", async (expected, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await nativeLocation.getPermission()).toBe(expected);
  });

  test("a refused prompt is denied even when Android could ask again", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    });

    expect(await nativeLocation.requestPermission()).toBe("denied");
  });
});

describe("current position", () => {
  test("keeps Android's mocked flag", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...FIX, mocked: true });

    expect(await nativeLocation.getCurrentPosition()).toEqual({ ...POSITION, mocked: true });
  });

  test("is requested without Android's dialog about network location", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    await nativeLocation.getCurrentPosition();

    const [options] = Location.getCurrentPositionAsync.mock.lastCall;
    expect(options.mayShowUserSettingsDialog).toBe(false);
  });

  test("falls back to a recent last known fix when the request hangs", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    const position = nativeLocation.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await position).toEqual(POSITION);
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  });

  test("is null when the request fails and no recent fix exists", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location is unavailable"));
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await nativeLocation.getCurrentPosition()).toBeNull();
  });
});

describe("background updates", () => {
  async function runTask(body) {
    const handlePositions = jest.fn();
    nativeLocation.defineBackgroundTask(handlePositions);
    await TaskManager.defineTask.mock.calls[0][1](body);
    return handlePositions.mock.calls[0][0];
  }

  test("sample a stationary phone, without pausing, in a foreground service", async () => {
    await nativeLocation.startUpdates({ title: "Title", body: "Body" });

    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: "Title", notificationBody: "Body" },
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])("with registration %s, stopping calls the library %i times", async (isStarted, callCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);

    await nativeLocation.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });

  test("the task drops fixes with an invalid accuracy", async () => {
    const invalidFix = { ...FIX, coords: { ...FIX.coords, accuracy: -1 } };

    expect(await runTask({ data: { locations: [invalidFix, FIX] }, error: null })).toEqual([
      POSITION,
    ]);
  });

  test("the task runs with no positions after a provider error", async () => {
    expect(await runTask({ data: null, error: { code: 0, message: "Unknown" } })).toEqual([]);
  });
});

test("the services setting opens the location switch on Android and app settings on iOS", async () => {
  await nativeLocation.openServicesSettings();

  const expected = Platform.OS === "android" ? Linking.sendIntent : Linking.openSettings;
  expect(expected).toHaveBeenCalledTimes(1);
});
