// Captures every route of each role in a new company: empty, loading and failing.
import { test } from "../support/fixtures";
import { listAppRoutes, visitRoutes } from "../support/routes";
import { saveScreenshot, toFileName } from "./save-screenshot";

const TIMEOUT_MS = 20 * 60_000;
const ROUTE_PATTERN = new RegExp(process.env.ROUTE_PATTERN ?? "");
const STATES = ["empty", "loading", "error"] as const;

/** Runs in the page. Requests other than those of the sign-in never end, or get a 503. */
function interceptRequests(state: "loading" | "error"): void {
  const { network } = window.previewPhone.adapters;
  const fetchFromServer = network.fetch;
  network.fetch = async (url, init) => {
    if (/^\/(auth\/|me$)/.test(new URL(url).pathname)) return fetchFromServer(url, init);
    if (state === "loading") return new Promise(() => {});
    return Response.json(
      { code: "service_unavailable", message: "The database is unavailable.", fields: {} },
      { status: 503, headers: { "X-Server-Time": new Date().toISOString() } },
    );
  };
}

for (const role of ["rep", "manager", "admin"] as const) {
  for (const state of STATES) {
    test(`${role} ${state}`, async ({ company, openPhone }) => {
      test.setTimeout(TIMEOUT_MS);
      const phone = await openPhone();
      if (state !== "empty") await phone.page.evaluate(interceptRequests, state);
      await phone.signIn(company[role]);

      const routes = listAppRoutes().filter(({ pattern }) => ROUTE_PATTERN.test(pattern));
      await visitRoutes(phone, routes, async ({ pattern }) => {
        const fileStem = `${role}/states/${toFileName(pattern)}.${state}`;
        await saveScreenshot(phone, `${fileStem}.dark`, { colorScheme: "dark" });
        await saveScreenshot(phone, `${fileStem}.light`);
      });
    });
  }
}
