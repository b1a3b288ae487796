// Starts the API and the worker on a new database, for Playwright.
import { parseArgs } from "node:util";

import { getIsolatedUrls } from "./environment";
import { requirePrerequisites } from "./prerequisites";
import {
  createServerCommand,
  createSimulationCommand,
  runCommands,
  runServerModule,
} from "./processes";

async function startIsolatedServer(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: "string" }, "demo-data": { type: "boolean" } },
  });
  const port = Number(values.port);
  const hasDemoData = values["demo-data"];
  const urls = getIsolatedUrls(hasDemoData ? "screenshots" : "e2e");

  await requirePrerequisites(urls);
  runServerModule(["dev.prepare_database", "--reset"], urls);
  if (hasDemoData) runServerModule(["dev.seed"], urls);

  runCommands([
    createServerCommand("api", `uvicorn dev.main:app --port ${port} --log-level warning`, urls),
    hasDemoData
      ? createSimulationCommand(port, urls)
      : createServerCommand("worker", "dev.worker", urls),
  ]);
}

void startIsolatedServer();
