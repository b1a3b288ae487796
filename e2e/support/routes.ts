import { readdirSync } from "node:fs";
import path from "node:path";

import type { Phone } from "./phone";

const SIGNED_IN_DIRECTORY = path.resolve(__dirname, "../../app/(app)");
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const SEGMENT_VALUES: Record<string, string> = {
  figure: "visits",
  kind: "clients",
  type: "retailer",
};

export interface AppRoute {
  /** As in `app/`, such as `/orders/[id]/edit`. */
  pattern: string;
  /** With a value for each dynamic segment. Ids match no record. */
  path: string;
}

/** Lists the signed-in screens from their files, so that a new one is included. */
export function listAppRoutes(): AppRoute[] {
  return readdirSync(SIGNED_IN_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".tsx") && !fileName.endsWith("_layout.tsx"))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ""))
    .sort()
    .map((pattern) => ({
      pattern,
      path: pattern.replace(/\[(\w+)]/g, (_, name) => SEGMENT_VALUES[name] ?? UNKNOWN_ID),
    }));
}

/** Opens each of `routes` that the member's role has, and calls `inspect` while it is open. */
export async function visitRoutes(
  phone: Phone,
  routes: AppRoute[],
  inspect: (route: AppRoute) => Promise<void>,
): Promise<void> {
  await phone.page.getByRole("tablist").first().waitFor();
  for (const route of routes) {
    await phone.navigate(route.path);
    await phone.waitUntilIdle();
    if (new URL(phone.page.url()).pathname === route.path) await inspect(route);
    await phone.page.evaluate(() => window.previewPhone.returnToTabs());
  }
}
