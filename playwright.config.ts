import { defineConfig } from "@playwright/test";

import { createConfig } from "./e2e/support/create-config";
import { readPort } from "./scripts/environment";

export default defineConfig(
  createConfig({ apiPort: readPort("E2E_API_PORT", 8100), hasDemoData: false }),
  {
    testDir: "e2e",
    retries: process.env.CI ? 1 : 0,
    projects: [
      { name: "screens", testMatch: "*.spec.ts", testIgnore: "simulation.spec.ts" },
      // A record that the simulation loses only sometimes is still a fault.
      { name: "simulation", testMatch: "simulation.spec.ts", retries: 0 },
    ],
  },
);
