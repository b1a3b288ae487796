import { createApi, getApiUrl, requireData } from "./api";
import type { TestCompany } from "./company";

/** Runs the server's real day-end job for `company`, through a route of the dev entry point. */
export async function runDayEnd({ admin: { email, password } }: TestCompany): Promise<void> {
  const body = { email, password };
  const { accessToken } = await requireData(createApi().POST("/auth/session", { body }));
  const response = await fetch(`${getApiUrl()}/dev/day-end`, {
    method: "POST",
    headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
    body: "{}",
  });
  if (!response.ok) throw new Error(`POST /dev/day-end returned ${response.status}`);
}
