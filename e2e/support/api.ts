import { test } from "@playwright/test";
import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@/types/api-schema";

export type Api = Client<paths>;

export function getApiUrl(): string {
  return test.info().config.metadata.apiUrl;
}

export function createApi(accessToken?: string): Api {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return createClient<paths>({ baseUrl: getApiUrl(), headers });
}

/** Returns the response body of `request`, and throws when the server refused it. */
export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}
