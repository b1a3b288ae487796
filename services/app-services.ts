import type { Adapters } from "@/adapters/types";
import { createTransport } from "@/services/api/transport";
import { createDeviceStatus } from "@/services/device-status";
import { ServerClock } from "@/services/server-clock";
import { Session } from "@/services/session/session";
import type { WorkspaceEnvironment } from "@/services/workspace";

export type AppServices = WorkspaceEnvironment & { session: Session };

/** Called once by each entry point. The screens and the headless location task share the result. */
export function createAppServices(adapters: Adapters): AppServices {
  const clock = new ServerClock(adapters);
  const environment = { adapters, clock, deviceStatus: createDeviceStatus(adapters) };
  const transport = createTransport({
    apiUrl: adapters.config.apiUrl,
    network: adapters.network,
    onServerTime: (serverTimeMs) => clock.recordServerTime(serverTimeMs),
  });
  const session = new Session(environment, transport);
  void session.restore();
  return { ...environment, session };
}
