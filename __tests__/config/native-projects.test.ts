import { execFileSync } from "node:child_process";

/** Returns the manifest, Info.plist and Gradle properties that `expo prebuild` would write. */
function introspectConfig(environment) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_OFFLINE: "1", ...environment },
  });
  const { extra, _internal } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  return {
    extra,
    manifest: android.manifest.manifest,
    gradleProperties: Object.fromEntries(android.gradleProperties.map((p) => [p.key, p.value])),
    infoPlist: ios.infoPlist,
  };
}

const { extra, manifest, gradleProperties, infoPlist } = introspectConfig({
  API_URL: "https://api.example.com",
  BUGSNAG_API_KEY: "bugsnag-key",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-key",
  GOOGLE_MAPS_IOS_API_KEY: "",
});

function listPermissions({ isRemoved }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

describe("Android", () => {
  test("declares only the permissions in use", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("removes the exact alarm and microphone permissions that libraries declare", () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(["SCHEDULE_EXACT_ALARM", "RECORD_AUDIO"]),
    );
  });

  test("turns backups off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("raises AsyncStorage's size limit", () => {
    expect(gradleProperties.AsyncStorage_db_size_in_MB).toBe("100");
  });

  test("adds notifee's Maven directory", () => {
    expect(gradleProperties["android.extraMavenRepos"]).toContain("@notifee/react-native");
  });

  test("holds the Google Maps key", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
    });
  });
});

describe("iOS", () => {
  // The development client adds the local network entry, and removes it from release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== "NSLocalNetworkUsageDescription",
  );

  test("declares only the permissions in use", () => {
    expect(usageKeys.toSorted()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test.each(usageKeys)("explains %s in the app's own words", (key) => {
    expect(infoPlist[key]).toMatch(/^Fieldround /);
  });

  test("allows location updates in the background", () => {
    expect(infoPlist.UIBackgroundModes).toContain("location");
  });
});

test("embeds the API address and the Bugsnag key", () => {
  expect(extra).toMatchObject({
    apiUrl: "https://api.example.com",
    bugsnag: { apiKey: "bugsnag-key" },
  });
});

test("tells the app which platform has a Google Maps key", () => {
  expect(extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
});
