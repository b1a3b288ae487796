// Fails when a bundle that `expo export --source-maps` wrote holds development code.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|__tests__)\//;

function listSources(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources);
}

for (const platform of ["android", "ios"]) {
  const sources = listSources(process.argv[2] ?? "dist", platform);
  if (!sources.includes("/index.tsx")) {
    throw new Error(`The ${platform} source map does not list /index.tsx; its format has changed.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
