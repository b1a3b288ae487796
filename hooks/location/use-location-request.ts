import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Position } from "@/adapters/location";
import { useAppServices } from "@/hooks/use-app-services";
import {
  findAccessProblem,
  locatePhone,
  type LocateResult,
  type LocationProblem,
} from "@/services/tracking/locate";

interface RequestState {
  problem: LocationProblem | null;
  /** True when a retry ended in the same problem. */
  isRepeated: boolean;
  isLocating: boolean;
}

/** Pass this object to a `LocationSheet`, which explains `problem` and offers its remedy. */
export interface LocationRequest extends RequestState {
  /** Resolves to null when the user cancels, or when another request is already pending. */
  requestPosition(): Promise<Position | null>;
  retry(): void;
  openSettings(): void;
  cancel(): void;
}

const IDLE_STATE: RequestState = { problem: null, isRepeated: false, isLocating: false };

/** Takes one precise position, and stays pending while the user resolves what prevents it. */
export function useLocationRequest(): LocationRequest {
  const { adapters, deviceStatus } = useAppServices();
  const { location, crashReporter } = adapters;
  const [state, setState] = useState(IDLE_STATE);
  const resolveRef = useRef<((position: Position | null) => void) | null>(null);

  function finishRequest(position: Position | null): void {
    resolveRef.current?.(position);
    resolveRef.current = null;
    setState(IDLE_STATE);
  }

  async function attemptLocation(): Promise<void> {
    const resolve = resolveRef.current;
    const shouldPrompt = state.problem === "undetermined";
    setState({ ...state, isRepeated: false, isLocating: true });
    const result = await locatePhone(location, { shouldPrompt }).catch((error): LocateResult => {
      crashReporter.reportError(error);
      return { problem: "noFix" };
    });
    if (resolveRef.current !== resolve) return;
    if ("position" in result) return finishRequest(result.position);
    setState({ ...result, isRepeated: result.problem === state.problem, isLocating: false });
  }

  const continueAfterSettings = useEffectEvent(async () => {
    if (!state.problem || state.isLocating) return;
    if (!(await findAccessProblem(location)) && resolveRef.current) await attemptLocation();
  });

  useEffect(
    () =>
      deviceStatus.subscribe((current, previous) => {
        if (current.isForeground && !previous.isForeground) void continueAfterSettings();
      }),
    [deviceStatus],
  );

  return {
    ...state,
    requestPosition() {
      if (resolveRef.current) return Promise.resolve(null);
      return new Promise((resolve) => {
        resolveRef.current = resolve;
        void attemptLocation();
      });
    },
    retry: () => void attemptLocation(),
    openSettings: () =>
      void (state.problem === "servicesOff"
        ? location.openServicesSettings()
        : location.openAppSettings()),
    cancel: () => finishRequest(null),
  };
}
