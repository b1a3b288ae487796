import createClient, { type Client } from "openapi-fetch";

import type { Transport } from "@/services/api/transport";
import type { paths } from "@/types/api-schema";

/** The typed client. Every failure rejects with `ApiError` or `NetworkError`. */
export type ApiClient = Client<paths>;

export function createApiClient(apiUrl: string, transport: Transport): ApiClient {
  async function fetchThroughTransport(request: Request): Promise<Response> {
    const text = await transport({
      method: request.method,
      path: request.url.slice(apiUrl.length),
      headers: Object.fromEntries(request.headers),
      body: (await request.text()) || undefined,
    });
    return new Response(text);
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: fetchThroughTransport });
}

/** Returns the body of a call such as `api.GET("/me")`. */
export async function readData<T>(call: Promise<{ data?: T }>): Promise<T> {
  return (await call).data as T;
}
