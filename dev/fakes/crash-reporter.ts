import type { CrashReporter } from "@/adapters/types";

export interface FakeCrashReporter extends CrashReporter {
  readonly reports: { error: unknown; metadata?: Record<string, string | number> }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: FakeCrashReporter["reports"] = [];
  return { reports, reportError: (error, metadata) => void reports.push({ error, metadata }) };
}
