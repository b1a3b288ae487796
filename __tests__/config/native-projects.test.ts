import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { dependencies, version } from "@/package.json";

/** Returns the manifest, Info.plist and Gradle properties that `expo prebuild` would write. */
function introspectConfig(environment) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_OFFLINE: "1", ...environment },
  });
  const { _internal, ...config } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  return {
    config,
    androidStrings: Object.fromEntries(
      android.strings.resources.string.map((s) => [s.$.name, s._]),
    ),
    manifest: android.manifest.manifest,
    gradleProperties: Object.fromEntries(android.gradleProperties.map((p) => [p.key, p.value])),
    infoPlist: ios.infoPlist,
  };
}

const { config, androidStrings, manifest, gradleProperties, infoPlist } = introspectConfig({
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

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*?\.(\w+)"/g)])
    .map(([, name]) => name);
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

  test("gets only the camera and network state permissions from its libraries", () => {
    const declared = [true, false].flatMap((isRemoved) => listPermissions({ isRemoved }));

    const added = listLibraryPermissions().filter((name) => !declared.includes(name));

    expect(new Set(added)).toEqual(
      new Set(["ACCESS_NETWORK_STATE", "ACCESS_WIFI_STATE", "CAMERA"]),
    );
  });

  test("has the icon that alerts name", () => {
    const resources = manifest.application[0]["meta-data"].map(({ $ }) => $["android:resource"]);

    expect(resources).toContain("@drawable/location_foreground_service_icon");
  });

  test("does not mirror the layout for a right-to-left language", () => {
    expect(androidStrings.ExpoLocalization_supportsRTL).toBe("false");
  });

  test("opens fieldround:// links", () => {
    const intentFilters = manifest.application[0].activity[0]["intent-filter"];
    const schemes = intentFilters.flatMap(({ data = [] }) =>
      data.map(({ $ }) => $["android:scheme"]),
    );

    expect(schemes).toContain("fieldround");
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

  test("runs in the background only for location updates", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("has the package's version", () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });

  test("opens fieldround:// links", () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toContain("fieldround");
  });

  test("allows landscape on an iPad", () => {
    expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toContain(
      "UIInterfaceOrientationLandscapeLeft",
    );
  });
});

test("both platforms have the same identifier and build number", () => {
  expect([config.ios.bundleIdentifier, infoPlist.CFBundleVersion]).toEqual([
    config.android.package,
    String(config.android.versionCode),
  ]);
});

test("every icon and the splash image exist", () => {
  const paths = [...new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g))];

  expect(paths).toHaveLength(5);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test("embeds the API address and the Bugsnag key", () => {
  expect(config.extra).toMatchObject({
    apiUrl: "https://api.example.com",
    bugsnag: { apiKey: "bugsnag-key" },
  });
});

test("tells the app which platform has a Google Maps key", () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
});
