import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { AppServicesContext } from "@/hooks/use-app-services";
import type { AppServices } from "@/services/app-services";

import { routeContext } from "./route-context";

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </AppServicesContext>
  );
}
