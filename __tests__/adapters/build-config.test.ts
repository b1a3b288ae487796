import Constants from "expo-constants";
import { Platform } from "react-native";

import { readBuildConfig } from "@/adapters/native/build-config";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

function setExpoConfig({ apiUrl, hostUri }) {
  const extra = { apiUrl, bugsnag: {}, hasGoogleMapsKey: { android: false, ios: true } };
  Constants.expoConfig = { version: "1.2.0", hostUri, extra };
}

test("uses the build's API address without its trailing slash", () => {
  setExpoConfig({ apiUrl: "https://api.example.com/", hostUri: "192.0.2.7:8081" });

  expect(readBuildConfig().apiUrl).toBe("https://api.example.com");
});

test("a development build without an API address uses the computer that runs Metro", () => {
  setExpoConfig({ hostUri: "192.0.2.7:8081" });

  expect(readBuildConfig().apiUrl).toBe("http://192.0.2.7:8000");
});

test("a release build without an API address names the missing setting", () => {
  setExpoConfig({});

  expect(readBuildConfig).toThrow("API_URL");
});

test("reports the Google Maps key of the current platform", () => {
  setExpoConfig({ apiUrl: "https://api.example.com" });

  expect(readBuildConfig().hasGoogleMapsKey).toBe(Platform.OS === "ios");
});
