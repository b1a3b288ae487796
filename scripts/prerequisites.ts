import { once } from "node:events";
import { existsSync } from "node:fs";
import { connect } from "node:net";

import { PYTHON_PATH, type ServiceUrls } from "./environment";

const CONNECT_TIMEOUT_MS = 3000;
const VENV_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps -r server/requirements-dev.lock";
const SERVICES = [
  { name: "MySQL", variableName: "DATABASE_URL", defaultPort: 3306 },
  { name: "Redis", variableName: "REDIS_URL", defaultPort: 6379 },
] as const;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port, signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one line that says what to do about the first missing prerequisite, if there is one. */
async function findMissingPrerequisite(urls: ServiceUrls): Promise<string | undefined> {
  if (!existsSync(PYTHON_PATH)) return `server/.venv is missing. Create it with: ${VENV_COMMAND}`;

  for (const { name, variableName, defaultPort } of SERVICES) {
    if (!URL.canParse(urls[variableName])) return `${variableName} is not a valid URL.`;
    const url = new URL(urls[variableName]);
    const port = Number(url.port || defaultPort);
    if (!(await isListening(url.hostname, port))) {
      return `${name} is not running at ${url.hostname}:${port}. Start it, or set ${variableName} to its address.`;
    }
  }
  return undefined;
}

export async function requirePrerequisites(urls: ServiceUrls): Promise<void> {
  const message = await findMissingPrerequisite(urls);
  if (message) {
    console.error(message);
    process.exit(1);
  }
}
