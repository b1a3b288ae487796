import type { NetworkAdapter } from "@/adapters/types";

import { createObservableValue } from "./observable-value";
import { FakeWebSocket } from "./web-socket";

const ABNORMAL_CLOSE_CODE = 1006;

export interface NetworkTransport {
  fetch(request: Request): Promise<Response>;
  /** Without it, the app gets a `FakeWebSocket`. */
  createWebSocket?(url: string): WebSocket;
}

export interface FakeNetwork extends NetworkAdapter {
  /** Every `FakeWebSocket` that the app has created, oldest first. */
  readonly sockets: FakeWebSocket[];
  setAirplaneMode(isEnabled: boolean): void;
}

export function createFakeNetwork(transport: NetworkTransport): FakeNetwork {
  const isOnline = createObservableValue(true);
  const sockets: FakeWebSocket[] = [];
  const connectedSockets = new Set<WebSocket>();

  function assertOnline(): void {
    // expo/fetch rejects with a plain Error, not the TypeError of a browser.
    if (!isOnline.get()) throw new Error("fetch failed: The Internet connection is offline.");
  }

  function createFakeSocket(url: string): WebSocket {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    if (!isOnline.get()) socket.close(ABNORMAL_CLOSE_CODE);
    return socket as unknown as WebSocket;
  }

  return {
    sockets,
    async fetch(request) {
      assertOnline();
      const response = await transport.fetch(request);
      assertOnline();
      return response;
    },
    createWebSocket(url) {
      if (!isOnline.get() || !transport.createWebSocket) return createFakeSocket(url);
      const socket = transport.createWebSocket(url);
      connectedSockets.add(socket);
      socket.addEventListener("close", () => connectedSockets.delete(socket));
      return socket;
    },
    subscribeToConnectivity: isOnline.subscribe,
    setAirplaneMode(isEnabled) {
      isOnline.set(!isEnabled);
      if (!isEnabled) return;
      sockets.forEach((socket) => socket.close(ABNORMAL_CLOSE_CODE));
      connectedSockets.forEach((socket) => socket.close());
    },
  };
}
