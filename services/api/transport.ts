import type { NetworkAdapter } from "@/adapters/types";
import { ApiError, type ErrorDetails, NetworkError } from "@/services/api/errors";

const DEFAULT_TIMEOUT_MS = 30_000;

export type ApiRequest = {
  method: string;
  /** Starts with a slash and includes the query string. */
  path: string;
  headers?: Record<string, string>;
  /** A string is sent as JSON. */
  body?: string | FormData;
  timeoutMs?: number;
};

/** Resolves with the body of a 2xx response. Rejects with `ApiError` or `NetworkError`. */
export type Transport = (request: ApiRequest) => Promise<string>;

type TransportOptions = {
  apiUrl: string;
  network: NetworkAdapter;
  onServerTime(serverTimeMs: number): void;
};

export function createTransport({ apiUrl, network, onServerTime }: TransportOptions): Transport {
  async function fetchText(request: ApiRequest): Promise<{ status: number; text: string }> {
    const { method, path, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await network.fetch(apiUrl + path, {
        method,
        headers:
          typeof body === "string" ? { ...headers, "content-type": "application/json" } : headers,
        body,
        signal: controller.signal,
      });
      const serverTime = response.headers.get("X-Server-Time");
      if (!serverTime) throw new Error(`Response ${response.status} has no X-Server-Time header`);
      onServerTime(Date.parse(serverTime));
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new NetworkError(`${method} request got no response from the API`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return async (request) => {
    const { status, text } = await fetchText(request);
    if (status >= 400) throw new ApiError(status, JSON.parse(text) as ErrorDetails);
    return text;
  };
}
