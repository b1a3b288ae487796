import type { NetworkAdapter } from "@/adapters/types";
import { ApiError, type ErrorDetails, NetworkError, StorageError } from "@/services/api/errors";

const DEFAULT_TIMEOUT_MS = 30_000;
/** Counts from the response's headers. A full page of `GET /sync` can take this long at 2G speed. */
const BODY_TIMEOUT_MS = 120_000;

export type ApiRequest = {
  method: string;
  /** Starts with a slash and includes the query string. */
  path: string;
  headers?: Record<string, string>;
  /** JSON text. */
  body?: string;
  timeoutMs?: number;
  /** Sends the request in place of the network adapter, as a file upload does. */
  fetch?: NetworkAdapter["fetch"];
  /**
   * Reads the body of a 2xx response. The transport then resolves with an empty string.
   * Calling `restartTimeout` for each chunk makes `timeoutMs` an idle timeout.
   */
  consumeBody?(response: Response, restartTimeout: () => void): Promise<void>;
};

/** Resolves with the body of a 2xx response. Rejects with `ApiError` or `NetworkError`. */
export type Transport = (request: ApiRequest) => Promise<string>;

type TransportOptions = {
  apiUrl: string;
  network: NetworkAdapter;
  onServerTime(serverTimeMs: number): void;
  onNoResponse?(): void;
};

export function createTransport(options: TransportOptions): Transport {
  const { apiUrl, network, onServerTime, onNoResponse } = options;

  async function fetchText(request: ApiRequest): Promise<{ status: number; text: string }> {
    const { method, path, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(durationMs = timeoutMs): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), durationMs);
    }
    restartTimeout();
    try {
      const response = await (request.fetch ?? network.fetch)(apiUrl + path, {
        method,
        headers: body ? { ...headers, "content-type": "application/json" } : headers,
        body,
        signal: controller.signal,
      });
      const serverTime = response.headers.get("X-Server-Time");
      if (!serverTime) throw new Error(`Response ${response.status} has no X-Server-Time header`);
      onServerTime(Date.parse(serverTime));
      const { ok, status } = response;
      if (ok && request.consumeBody) {
        await request.consumeBody(response, () => restartTimeout());
        return { status, text: "" };
      }
      restartTimeout(BODY_TIMEOUT_MS);
      return { status, text: await response.text() };
    } catch (cause) {
      if (cause instanceof StorageError) throw cause;
      onNoResponse?.();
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
