import path from "node:path";

export const SERVER_DIRECTORY = path.resolve(__dirname, "../server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

export type ServiceUrls = Record<"DATABASE_URL" | "REDIS_URL", string>;

export const DEVELOPMENT_URLS: ServiceUrls = {
  DATABASE_URL: process.env.DATABASE_URL ?? "mysql+pymysql://root@127.0.0.1:3306/fieldround_dev",
  REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
};

/** Added to the number of the development Redis database. */
const REDIS_DATABASE_OFFSETS = { test: 1, e2e: 2, screenshots: 3 };

/**
 * Returns databases for `purpose` on the development MySQL and Redis servers, unless variables
 * such as E2E_DATABASE_URL and E2E_REDIS_URL name others.
 */
export function getIsolatedUrls(purpose: keyof typeof REDIS_DATABASE_OFFSETS): ServiceUrls {
  const databaseUrl = new URL(DEVELOPMENT_URLS.DATABASE_URL);
  databaseUrl.pathname += `_${purpose}`;
  const redisUrl = new URL(DEVELOPMENT_URLS.REDIS_URL);
  redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + REDIS_DATABASE_OFFSETS[purpose]}`;

  const prefix = purpose.toUpperCase();
  return {
    DATABASE_URL: process.env[`${prefix}_DATABASE_URL`] ?? databaseUrl.href,
    REDIS_URL: process.env[`${prefix}_REDIS_URL`] ?? redisUrl.href,
  };
}

export function readPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] ?? defaultPort);
}
