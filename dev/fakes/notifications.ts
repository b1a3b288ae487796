import { createStore, type StoreApi } from "zustand/vanilla";

import type { TrackingNotice } from "@/adapters/location";
import type { NotificationsAdapter } from "@/adapters/notifications";

interface FakeNotificationsState {
  permission: "undetermined" | "granted" | "denied";
  /** What the user chooses in the system prompt. */
  promptAnswer: "granted" | "denied";
  trackingNotice: TrackingNotice | null;
}

export interface FakeNotifications extends NotificationsAdapter {
  state: StoreApi<FakeNotificationsState>;
}

export function createFakeNotifications(): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({
    permission: "undetermined",
    promptAnswer: "granted",
    trackingNotice: null,
  }));

  return {
    state,
    async requestPermission() {
      if (state.getState().permission === "undetermined") {
        state.setState({ permission: state.getState().promptAnswer });
      }
      return state.getState().permission === "granted";
    },
    async showTrackingNotice(notice) {
      // Without permission, the system drops a notification and reports no error.
      if (state.getState().permission === "granted") {
        state.setState({ trackingNotice: notice });
      }
    },
    hideTrackingNotice: async () => state.setState({ trackingNotice: null }),
  };
}
