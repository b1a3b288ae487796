import { SplashScreen, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useAdapters } from "@/hooks/use-app-services";

import { FullScreenFailure } from "./FullScreenFailure";

/** Replaces the app after a render error, and reports that error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useAdapters();
  useEffect(() => {
    crashReporter.reportError(error);
    SplashScreen.hide();
  }, [crashReporter, error]);
  return (
    <FullScreenFailure
      title="Something went wrong"
      message="Everything you saved is still on this phone."
      onRetry={retry}
    />
  );
}
