type SocketEventType = "open" | "message" | "error" | "close";
type SocketListener = (event: object) => void;

const READY_STATES = { connecting: 0, open: 1, closed: 3 } as const;

/** A WebSocket whose server side is driven by a test. It stays connecting until `accept`. */
export class FakeWebSocket {
  readyState: number = READY_STATES.connecting;
  onopen: SocketListener | null = null;
  onmessage: SocketListener | null = null;
  onerror: SocketListener | null = null;
  onclose: SocketListener | null = null;
  /** The parsed JSON messages that the app has sent. */
  readonly sentMessages: unknown[] = [];
  private listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  constructor(readonly url: string) {}

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners = this.listeners.filter(
      (entry) => entry.type !== type || entry.listener !== listener,
    );
  }

  send(data: string): void {
    if (this.readyState === READY_STATES.connecting) throw new Error("INVALID_STATE_ERR");
    if (this.readyState === READY_STATES.open) this.sentMessages.push(JSON.parse(data));
  }

  /** Closes the socket from either side. The event is asynchronous, as on a real socket. */
  close(code = 1000): void {
    if (this.readyState === READY_STATES.closed) return;
    this.readyState = READY_STATES.closed;
    void Promise.resolve().then(() => this.emitEvent("close", { code }));
  }

  accept(): void {
    this.readyState = READY_STATES.open;
    this.emitEvent("open");
  }

  receiveMessage(message: object): void {
    this.emitEvent("message", { data: JSON.stringify(message) });
  }

  private emitEvent(type: SocketEventType, properties: object = {}): void {
    const event = { type, ...properties };
    this[`on${type}`]?.(event);
    this.listeners.filter((entry) => entry.type === type).forEach((entry) => entry.listener(event));
  }
}
