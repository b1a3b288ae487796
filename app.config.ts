import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "com.fieldround.app";
const BUILD_NUMBER = 1;
const BRAND_BACKGROUND_COLOR = "#1C2432";

const LOCATION_EXPLANATION =
  "Fieldround records where you check in and shares your location with your manager until you check out.";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;

const config: ExpoConfig = {
  name: "Fieldround",
  slug: "fieldround",
  scheme: "fieldround",
  version,
  platforms: ["ios", "android"],
  // An iPad, and a tablet with Android 16 or later, still rotate.
  orientation: "portrait",
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would send another phone's outbox a second time.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager persists its job, which crashes without this permission.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_NOTIFICATION_POLICY",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // The theme hook follows the colour scheme, so the router need not render every route again.
    ["expo-router", { adaptiveColors: false, sitemap: false }],
    "expo-font",
    // The app is in English, and Android would mirror it on an Arabic or Hebrew phone.
    ["expo-localization", { supportsRTL: false }],
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      // Tracking starts in the foreground, so it needs no "always" or background permission.
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_EXPLANATION,
        // App Store Connect asks for this text because the library links the API.
        locationAlwaysAndWhenInUsePermission: LOCATION_EXPLANATION,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification-icon.png",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Fieldround uses the camera for photos of visits, receipts and reports.",
        photosPermission:
          "Fieldround attaches the photos you pick to visits, receipts and reports.",
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "expo-build-properties",
      // notifee ships its core library as a Maven directory. The path is relative to android/app.
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    "./plugins/without-background-fetch",
    // 20,000 clients and 5,000 products take about 9 MB, and their history adds to that.
    ["./plugins/with-async-storage-size", { sizeInMb: 100 }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL || undefined,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY || undefined },
    hasGoogleMapsKey: {
      android: androidGoogleMapsApiKey !== undefined,
      ios: iosGoogleMapsApiKey !== undefined,
    },
  },
};

export default config;
