import { focusManager, onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Adapters } from "@/adapters/types";

export type DeviceStatus = StoreApi<{ isOnline: boolean; isForeground: boolean }>;

/** Follows connectivity and the app's lifecycle, and passes both on to TanStack Query. */
export function createDeviceStatus({ network, lifecycle }: Adapters): DeviceStatus {
  const status: DeviceStatus = createStore<ReturnType<DeviceStatus["getState"]>>(() => ({
    isOnline: true,
    isForeground: false,
  }));
  network.subscribeToConnectivity((isOnline) => {
    if (isOnline !== status.getState().isOnline) status.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground !== status.getState().isForeground) status.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });
  return status;
}
