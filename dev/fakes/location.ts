import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  LocationAdapter,
  LocationPermission,
  Position,
  TrackingNotice,
} from "@/adapters/location";
import { SAMPLE_INTERVAL_MS } from "@/constants/tracking";

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user chooses in the system prompt. */
  promptAnswer: Exclude<LocationPermission, "undetermined">;
  hasServicesEnabled: boolean;
  /** Null means that the phone finds no fix. */
  position: Omit<Position, "timestamp"> | null;
  isForeground: boolean;
  /** The foreground service's notice: not null while updates are running. */
  trackingNotice: TrackingNotice | null;
  openedSettings: "app" | "services" | null;
}

export interface FakeLocation extends LocationAdapter {
  /** Controls and observable state. Setting `position` while updates run delivers a sample. */
  state: StoreApi<FakeLocationState>;
  /** Runs the background task with the current position, if updates are running. */
  deliverSample(): Promise<void>;
}

const APPROXIMATE_ACCURACY_M = 3000;

const DEFAULT_STATE: FakeLocationState = {
  permission: "undetermined",
  promptAnswer: "precise",
  hasServicesEnabled: true,
  position: { lat: 40.6872, lng: -73.9745, accuracyM: 12, mocked: false },
  isForeground: true,
  trackingNotice: null,
  openedSettings: null,
};

function isGranted(permission: LocationPermission): boolean {
  return permission === "precise" || permission === "approximate";
}

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}): FakeLocation {
  const state = createStore<FakeLocationState>(() => ({ ...DEFAULT_STATE, ...initialState }));
  let handlePositions: ((positions: Position[]) => Promise<void>) | undefined;
  let sampleTimer: ReturnType<typeof setInterval> | undefined;

  function readPosition(): Position | null {
    const { permission, hasServicesEnabled, position } = state.getState();
    if (!position || !hasServicesEnabled || !isGranted(permission)) {
      return null;
    }
    const accuracyM = permission === "precise" ? position.accuracyM : APPROXIMATE_ACCURACY_M;
    return { ...position, accuracyM, timestamp: Date.now() };
  }

  function assertPermission(): void {
    if (!isGranted(state.getState().permission)) {
      throw new Error("Not authorized to use location services");
    }
  }

  async function deliverSample(): Promise<void> {
    const position = readPosition();
    if (position && state.getState().trackingNotice) {
      await handlePositions?.([position]);
    }
  }

  state.subscribe((current, previous) => {
    if (current.position !== previous.position) {
      void deliverSample();
    }
  });

  return {
    state,
    deliverSample,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === "undetermined") {
        state.setState({ permission: state.getState().promptAnswer });
      }
      return state.getState().permission;
    },
    hasServicesEnabled: async () => state.getState().hasServicesEnabled,
    async getCurrentPosition() {
      assertPermission();
      return readPosition();
    },
    defineBackgroundTask(handler) {
      handlePositions = handler;
    },
    async startUpdates(notice) {
      assertPermission();
      if (!state.getState().isForeground) {
        throw new Error("Foreground service cannot be started from the background");
      }
      state.setState({ trackingNotice: notice });
      clearInterval(sampleTimer);
      sampleTimer = setInterval(() => void deliverSample(), SAMPLE_INTERVAL_MS);
    },
    async stopUpdates() {
      clearInterval(sampleTimer);
      state.setState({ trackingNotice: null });
    },
    openAppSettings: async () => state.setState({ openedSettings: "app" }),
    openServicesSettings: async () => state.setState({ openedSettings: "services" }),
  };
}
