import { existsSync } from "node:fs";
import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import { readPort } from "@/scripts/environment";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const PREVIEW_PORT = readPort("E2E_PREVIEW_PORT", 8101);
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

interface ConfigOptions {
  apiPort: number;
  hasDemoData: boolean;
}

/** Serves the exported preview and starts the real server. Running ones are reused outside CI. */
export function createConfig({ apiPort, hasDemoData }: ConfigOptions): PlaywrightTestConfig {
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
  const serverOptions = { cwd: PROJECT_DIRECTORY, reuseExistingServer: !process.env.CI };
  return {
    metadata: { apiUrl },
    timeout: 90_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    outputDir: path.join(PROJECT_DIRECTORY, "test-results"),
    use: {
      baseURL: previewUrl,
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      timezoneId: "America/New_York",
      hasTouch: true,
      actionTimeout: 15_000,
      screenshot: "only-on-failure",
      launchOptions: {
        executablePath: findChromium(),
        args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
      },
    },
    webServer: [
      {
        ...serverOptions,
        command: `npx tsx scripts/start-isolated-server.ts --port ${apiPort} ${hasDemoData ? "--demo-data" : ""}`,
        url: `${apiUrl}/health/ping`,
        timeout: 180_000,
        gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
      },
      {
        ...serverOptions,
        command: `npx serve dev/preview/dist --single --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        url: previewUrl,
        env: { NO_UPDATE_CHECK: "1" },
      },
    ],
  };
}
