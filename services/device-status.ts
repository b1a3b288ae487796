import { focusManager, onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "@/adapters/types";

type DeviceState = { isOnline: boolean; isForeground: boolean };

export type DeviceStatus = StoreApi<DeviceState> & {
  /** The system can wrongly report no connection, so a response from the API overrules it. */
  recordRequestOutcome(hasResponse: boolean): void;
};

/** Follows connectivity and the app's lifecycle, and passes both on to TanStack Query. */
export function createDeviceStatus({ network, lifecycle }: Adapters): DeviceStatus {
  const store = createStore<DeviceState>(() => ({ isOnline: true, isForeground: false }));
  let isReportedOnline: boolean | undefined;

  function setOnline(isOnline: boolean): void {
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  }

  network.subscribeToConnectivity((isOnline) => {
    if (isOnline === isReportedOnline) return;
    isReportedOnline = isOnline;
    setOnline(isOnline);
  });
  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });
  return {
    ...store,
    recordRequestOutcome: (hasResponse) => setOnline(hasResponse || isReportedOnline !== false),
  };
}
