import { createStore, type StoreApi } from "zustand/vanilla";

import type { BatteryAdapter } from "@/adapters/types";

export interface FakeBattery extends BatteryAdapter {
  state: StoreApi<{ percentage: number | null }>;
}

export function createFakeBattery(): FakeBattery {
  const state = createStore<{ percentage: number | null }>(() => ({ percentage: 82 }));
  return { state, getPercentage: async () => state.getState().percentage };
}
