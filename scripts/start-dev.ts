import { networkInterfaces } from "node:os";

import demoAccounts from "@/dev/demo-accounts.json";

import { DEVELOPMENT_URLS, readPort } from "./environment";
import { requirePrerequisites } from "./prerequisites";
import {
  createServerCommand,
  createSimulationCommand,
  runCommands,
  runServerModule,
} from "./processes";

const API_PORT = readPort("API_PORT", 8000);
const METRO_PORT = readPort("METRO_PORT", 8081);
const PREVIEW_PORT = readPort("PREVIEW_PORT", 8082);

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === "IPv4" && !item.internal)?.address ?? "localhost"
  );
}

function printAddresses(): void {
  const firstAccountPerRole = demoAccounts.filter(
    (account) => account === demoAccounts.find(({ role }) => role === account.role),
  );
  const logins = firstAccountPerRole.map(
    ({ role, email, password }) => `  ${role.padEnd(8)} ${email.padEnd(20)} ${password}`,
  );
  console.log(`
Fieldround is starting. Press Ctrl-C to stop.

  Browser preview    http://localhost:${PREVIEW_PORT}
  API                http://localhost:${API_PORT}/docs
  Development build  http://${findLanAddress()}:${METRO_PORT}

Demo logins (dev/demo-accounts.json has the whole team)
${logins.join("\n")}
`);
}

async function startDev(): Promise<void> {
  await requirePrerequisites(DEVELOPMENT_URLS);
  runServerModule(["dev.prepare_database"], DEVELOPMENT_URLS);
  runServerModule(["dev.seed"], DEVELOPMENT_URLS);
  printAddresses();

  // The API listens on every interface so that a phone on the same network can reach it.
  const apiOptions = `--host 0.0.0.0 --port ${API_PORT} --reload --log-level warning`;
  runCommands([
    createServerCommand("api", `uvicorn dev.main:app ${apiOptions}`, DEVELOPMENT_URLS),
    // Celery prints its banner to stdout and its log to stderr.
    createServerCommand("worker", "dev.worker > /dev/null", DEVELOPMENT_URLS),
    createServerCommand("scheduler", "dev.scheduler > /dev/null", DEVELOPMENT_URLS),
    createSimulationCommand(API_PORT, DEVELOPMENT_URLS),
    { name: "metro", command: `expo start --dev-client --offline --port ${METRO_PORT}` },
    {
      name: "preview",
      command: `npm run --silent preview -- --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_PORT: String(API_PORT) },
    },
  ]);
}

void startDev();
