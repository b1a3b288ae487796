import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";

/** The values that app.config.ts embeds in a build. */
const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    apiUrl: z.url().optional(),
    bugsnag: z.object({ apiKey: z.string().optional() }),
    hasGoogleMapsKey: z.object({ android: z.boolean(), ios: z.boolean() }),
  }),
});

const DEVELOPMENT_API_PORT = 8000;

export interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  bugsnagApiKey: string | undefined;
  hasGoogleMapsKey: boolean;
}

/** Returns the API address on the computer whose Metro server this development build uses. */
function getDevelopmentApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("API_URL was not set when this app was built.");
  return `http://${hostUri.replace(/:\d+$/, "")}:${DEVELOPMENT_API_PORT}`;
}

export function readBuildConfig(): BuildConfig {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return {
    apiUrl: (extra.apiUrl ?? getDevelopmentApiUrl()).replace(/\/$/, ""),
    appVersion: version,
    bugsnagApiKey: extra.bugsnag.apiKey,
    hasGoogleMapsKey: extra.hasGoogleMapsKey[Platform.OS === "ios" ? "ios" : "android"],
  };
}
