import { defineConfig } from "@playwright/test";

import { createConfig } from "./e2e/support/create-config";
import { readPort } from "./scripts/environment";

export default defineConfig(
  createConfig({ apiPort: readPort("E2E_API_PORT", 8100), hasDemoData: false }),
  { testDir: "e2e", testMatch: "*.spec.ts" },
);
