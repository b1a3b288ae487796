import { createStore } from "zustand/vanilla";

import type { Adapters, Unsubscribe } from "@/adapters/types";
import type { Schemas } from "@/types/entities";
import { computeBackoffMs } from "@/utils/backoff";

const HEARTBEAT_INTERVAL_MS = 25_000;
const AUTHENTICATION_CLOSE_CODES = [4401, 4403];

export type ServerEvent =
  | { type: "ready" }
  | { type: "heartbeat" }
  | { type: "changed"; entities: string[] }
  | { type: "positions"; positions: Schemas["LivePosition"][] };

type ConnectionOptions = {
  adapters: Adapters;
  getAccessToken(): Promise<string>;
  /** Makes an HTTP request, which renews an expired token or signs the member out. */
  onAuthenticationClose(): void;
};

/** The WebSocket to `/events`. While enabled, it reconnects and detects a dead connection. */
export class EventConnection {
  readonly state = createStore(() => ({ isConnected: false }));

  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;

  constructor(private readonly options: ConnectionOptions) {}

  subscribe(listener: (event: ServerEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) this.connect();
    else this.disconnect();
  }

  private connect(): void {
    const { adapters, getAccessToken, onAuthenticationClose } = this.options;
    const url = `${adapters.config.apiUrl.replace(/^http/, "ws")}/events`;
    const socket = adapters.network.createWebSocket(url);
    this.socket = socket;
    this.schedule(() => this.reconnect(), HEARTBEAT_INTERVAL_MS);
    socket.onopen = () => {
      getAccessToken()
        .then((accessToken) => socket.send(JSON.stringify({ type: "authenticate", accessToken })))
        .catch(() => socket.close());
    };
    socket.onmessage = ({ data }) => this.receiveEvent(socket, JSON.parse(data) as ServerEvent);
    socket.onclose = ({ code }) => {
      if (AUTHENTICATION_CLOSE_CODES.includes(code)) onAuthenticationClose();
      this.reconnect();
    };
  }

  private receiveEvent(socket: WebSocket, event: ServerEvent): void {
    if (event.type === "ready") {
      this.failureCount = 0;
      this.state.setState({ isConnected: true });
    }
    if (event.type === "ready" || event.type === "heartbeat") {
      this.schedule(() => {
        socket.send(JSON.stringify({ type: "heartbeat" }));
        this.schedule(() => this.reconnect(), HEARTBEAT_INTERVAL_MS);
      }, HEARTBEAT_INTERVAL_MS);
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private reconnect(): void {
    this.disconnect();
    this.schedule(() => this.connect(), computeBackoffMs(++this.failureCount));
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.state.setState({ isConnected: false });
  }

  private schedule(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
