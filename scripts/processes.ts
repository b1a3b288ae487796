import { spawnSync } from "node:child_process";

import concurrently from "concurrently";

import { PYTHON_PATH, SERVER_DIRECTORY } from "./environment";

type Environment = Record<string, string>;

export interface Command {
  name: string;
  command: string;
  cwd?: string;
  env?: Environment;
}

/** Runs `python -m` in server/, and exits with its status when it fails. */
export function runServerModule(moduleArguments: string[], environment: Environment): void {
  const { status } = spawnSync(PYTHON_PATH, ["-m", ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function createServerCommand(name: string, commandLine: string, env: Environment): Command {
  return {
    name,
    command: `exec .venv/bin/python -m ${commandLine}`,
    cwd: SERVER_DIRECTORY,
    env: { ...env, PYTHONUNBUFFERED: "1" },
  };
}

/** Moves the demo company's reps through the API on `apiPort`, once that API answers. */
export function createSimulationCommand(apiPort: number, env: Environment): Command {
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const simulation = createServerCommand("reps", "dev.simulate_reps", { ...env, API_URL: apiUrl });
  return { ...simulation, command: `wait-on ${apiUrl}/health/ping && ${simulation.command}` };
}

/** Runs `commands` until Ctrl-C or until one of them fails, and then stops them all. */
export function runCommands(commands: Command[]): void {
  concurrently(commands, { killOthersOn: ["failure"], prefixColors: ["auto"] }).result.catch(() => {
    process.exitCode = 1;
  });
}
