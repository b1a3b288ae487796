import type { AppLifecycle } from "@/adapters/types";

import { createObservableValue } from "./observable-value";

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const isForeground = createObservableValue(true);
  return { subscribeToForeground: isForeground.subscribe, setForeground: isForeground.set };
}
