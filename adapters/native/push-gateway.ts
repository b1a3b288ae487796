import type { PushGateway, ServerEventSource } from "@/adapters/push-gateway";

/** Delivers over the app's own WebSocket, which is open while the app is in the foreground. */
export function createSocketPushGateway(events: ServerEventSource): PushGateway {
  return {
    register: async () => null,
    onMessage: (listener) =>
      events.subscribe((event) => {
        if (event.type === "changed" && event.entities?.includes("notifications")) listener();
      }),
  };
}
