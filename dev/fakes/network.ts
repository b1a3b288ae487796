import { createStore, type StoreApi } from "zustand/vanilla";

import type { NetworkAdapter } from "@/adapters/types";

import { FakeWebSocket } from "./web-socket";

const ABNORMAL_CLOSE_CODE = 1006;

export interface NetworkTransport {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Without it, the app gets a `FakeWebSocket`. */
  createWebSocket?(url: string): WebSocket;
}

export interface FakeNetwork extends NetworkAdapter {
  /** With `isMisreported`, the system reports no connection although requests succeed. */
  state: StoreApi<{ isOnline: boolean; isMisreported: boolean }>;
  /** Every `FakeWebSocket` that the app has created, oldest first. */
  readonly sockets: FakeWebSocket[];
  setAirplaneMode(isEnabled: boolean): void;
}

export function createFakeNetwork(transport: NetworkTransport): FakeNetwork {
  const state = createStore(() => ({ isOnline: true, isMisreported: false }));
  const isOnline = (): boolean => state.getState().isOnline;
  const sockets: FakeWebSocket[] = [];
  const connectedSockets = new Set<WebSocket>();

  function assertOnline(): void {
    // expo/fetch rejects with a plain Error, not the TypeError of a browser.
    if (!isOnline()) throw new Error("fetch failed: The Internet connection is offline.");
  }

  function createFakeSocket(url: string): WebSocket {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    if (!isOnline()) socket.close(ABNORMAL_CLOSE_CODE);
    return socket as unknown as WebSocket;
  }

  state.subscribe(() => {
    if (isOnline()) return;
    sockets.forEach((socket) => socket.close(ABNORMAL_CLOSE_CODE));
    connectedSockets.forEach((socket) => socket.close());
  });

  return {
    state,
    sockets,
    async fetch(url, init) {
      assertOnline();
      const response = await transport.fetch(url, init);
      assertOnline();
      return response;
    },
    createWebSocket(url) {
      if (!isOnline() || !transport.createWebSocket) return createFakeSocket(url);
      const socket = transport.createWebSocket(url);
      connectedSockets.add(socket);
      socket.addEventListener("close", () => connectedSockets.delete(socket));
      return socket;
    },
    subscribeToConnectivity(listener) {
      const report = (): void => listener(isOnline() && !state.getState().isMisreported);
      report();
      return state.subscribe(report);
    },
    setAirplaneMode: (isEnabled) => state.setState({ isOnline: !isEnabled }),
  };
}
