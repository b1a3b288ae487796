import { createStore } from "zustand/vanilla";

import type { AppLifecycle } from "@/adapters/types";

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const state = createStore<boolean>(() => true);
  return {
    subscribeToForeground(listener) {
      listener(state.getState());
      return state.subscribe((isForeground) => listener(isForeground));
    },
    setForeground: (isForeground) => state.setState(isForeground),
  };
}
