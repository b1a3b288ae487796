import { defineConfig } from "@playwright/test";

import { readPort } from "@/scripts/environment";

import { createConfig } from "../support/create-config";

export default defineConfig(
  createConfig({ apiPort: readPort("SCREENSHOTS_API_PORT", 8102), hasDemoData: true }),
  { testMatch: "capture-*.ts", fullyParallel: true },
);
