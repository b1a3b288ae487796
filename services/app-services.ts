import { createStore, type StoreApi } from "zustand/vanilla";

import type { AlertTarget } from "@/adapters/notifications";
import type { Adapters } from "@/adapters/types";
import { createTransport } from "@/services/api/transport";
import { createDeviceStatus } from "@/services/device-status";
import { ServerClock } from "@/services/server-clock";
import { Session } from "@/services/session/session";
import { defineLocationTask } from "@/services/tracking/location-task";
import type { WorkspaceEnvironment } from "@/services/workspace";

export type AppServices = WorkspaceEnvironment & {
  session: Session;
  /** The target of the last pressed alert, until the signed-in screens have opened it. */
  pressedAlert: StoreApi<AlertTarget | null>;
};

/** Each entry point calls this once while it loads, so a headless start finds the location task. */
export function createAppServices(adapters: Adapters): AppServices {
  const clock = new ServerClock(adapters);
  const deviceStatus = createDeviceStatus(adapters);
  const environment = { adapters, clock, deviceStatus };
  const transport = createTransport({
    apiUrl: adapters.config.apiUrl,
    network: adapters.network,
    onServerTime(serverTimeMs) {
      clock.recordServerTime(serverTimeMs);
      deviceStatus.recordRequestOutcome(true);
    },
    onNoResponse: () => deviceStatus.recordRequestOutcome(false),
  });
  const session = new Session(environment, transport);
  defineLocationTask(environment, session);
  const pressedAlert = createStore<AlertTarget | null>(() => null);
  adapters.notifications.definePressHandler((target) => pressedAlert.setState(target, true));
  void session.restore();
  return { ...environment, session, pressedAlert };
}
