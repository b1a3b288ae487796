import type { Schemas } from "@/types/entities";

interface RegionOption {
  value: string;
  label: string;
  description?: string;
}

export interface RegionOptions {
  currencies: RegionOption[];
  timezones: RegionOption[];
}

export function toRegionOptions({ currencies, timezones }: Schemas["Regions"]): RegionOptions {
  return { currencies, timezones };
}
