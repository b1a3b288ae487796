import type { Unsubscribe } from "./types";

export interface PushGateway {
  /** Resolves to the token that addresses this phone, or to null when delivery needs none. */
  register(): Promise<string | null>;
  /** A message has no content. It only says that the member's inbox may have changed. */
  onMessage(listener: () => void): Unsubscribe;
}

/** The signed-in member's WebSocket. */
export interface ServerEventSource {
  subscribe(listener: (event: { type: string; entities?: string[] }) => void): Unsubscribe;
}
