import { createContext, use } from "react";

import type { Adapters } from "@/adapters/types";
import type { ApiClient } from "@/services/api/api-client";
import type { AppServices } from "@/services/app-services";

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error("useAppServices requires an AppServicesContext provider");
  return services;
}

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}

export function useApi(): ApiClient {
  return useAppServices().session.api;
}
