import Bugsnag from "@bugsnag/expo";

import type { CrashReporter } from "@/adapters/types";

/** A thrown object may be a record, and Bugsnag would attach it to the report. */
function convertToError(thrownValue: unknown): Error {
  return thrownValue instanceof Error
    ? thrownValue
    : new Error(`A value of type ${typeof thrownValue} was thrown.`);
}

export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  // Bugsnag.start throws without a key, and a build without one sends no reports.
  if (!apiKey) return { reportError: () => undefined };

  Bugsnag.start({
    apiKey,
    // Automatic breadcrumbs hold console arguments and full URLs, which include search text.
    enabledBreadcrumbTypes: [],
    logger: null,
  });
  return {
    reportError: (error, metadata = {}) =>
      Bugsnag.notify(convertToError(error), (event) => event.addMetadata("details", metadata)),
  };
}
