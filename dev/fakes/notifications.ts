import { createStore, type StoreApi } from "zustand/vanilla";

import type { TrackingNotice } from "@/adapters/location";
import type { Alert, AlertTarget, NotificationsAdapter } from "@/adapters/notifications";

interface FakeNotificationsState {
  permission: "undetermined" | "granted" | "denied";
  /** What the user chooses in the system prompt. */
  promptAnswer: "granted" | "denied";
  trackingNotice: TrackingNotice | null;
  /** Every alert that was displayed and not cancelled, so that a repeated one appears twice. */
  alerts: Alert[];
  scheduledAlerts: (Alert & { timestampMs: number })[];
  hasOpenedSettings: boolean;
}

export interface FakeNotifications extends NotificationsAdapter {
  state: StoreApi<FakeNotificationsState>;
  pressAlert(alert: Alert): void;
}

export function createFakeNotifications(): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({
    permission: "undetermined",
    promptAnswer: "granted",
    trackingNotice: null,
    alerts: [],
    scheduledAlerts: [],
    hasOpenedSettings: false,
  }));
  let pressHandler: ((target: AlertTarget) => void) | undefined;

  function removeAlerts(ids: string[]): void {
    state.setState(({ alerts, scheduledAlerts }) => ({
      alerts: alerts.filter(({ id }) => !ids.includes(id)),
      scheduledAlerts: scheduledAlerts.filter(({ id }) => !ids.includes(id)),
    }));
  }

  return {
    state,
    hasPermission: async () => state.getState().permission === "granted",
    openSettings: async () => state.setState({ hasOpenedSettings: true }),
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
    async displayAlert(alert) {
      if (state.getState().permission === "granted") {
        state.setState(({ alerts }) => ({ alerts: [...alerts, alert] }));
      }
    },
    async scheduleAlert(alert, timestampMs) {
      removeAlerts([alert.id]);
      const { scheduledAlerts } = state.getState();
      state.setState({ scheduledAlerts: [...scheduledAlerts, { ...alert, timestampMs }] });
    },
    cancelAlerts: async (ids) => removeAlerts(ids),
    cancelAllAlerts: async () => state.setState({ alerts: [], scheduledAlerts: [] }),
    definePressHandler(handler) {
      pressHandler = handler;
    },
    pressAlert(alert) {
      removeAlerts([alert.id]);
      pressHandler?.(alert.target);
    },
  };
}
