import path from "node:path";

import type { Page } from "@playwright/test";

import demoAccounts from "@/dev/demo-accounts.json";

import { test } from "../support/fixtures";
import { SCREENS_BY_ROLE, type Screen } from "./screens";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
/** Longer than the app's longest transition. */
const ANIMATION_DURATION_MS = 400;
const VARIANTS = [
  { name: "light", colorScheme: "light", width: 390, height: 844 },
  { name: "dark", colorScheme: "dark", width: 390, height: 844 },
  { name: "narrow", colorScheme: "light", width: 320, height: 640 },
  { name: "tablet", colorScheme: "light", width: 834, height: 1194 },
] as const;

/** ROUTES and ACCOUNT (a role or a demo email) replace the list of screens. */
function selectScreens(): Record<string, Screen[]> {
  const routes: string[] | undefined = process.env.ROUTES?.split(",");
  if (!routes) return SCREENS_BY_ROLE;
  return { [process.env.ACCOUNT ?? "rep"]: routes.map((route) => ({ route })) };
}

/** Resolves when no request has finished for the length of one animation. */
async function waitUntilIdle(page: Page): Promise<void> {
  const countRequests = () => page.evaluate(() => performance.getEntriesByType("resource").length);
  let requestCount;
  do {
    requestCount = await countRequests();
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } while (requestCount !== (await countRequests()));
}

for (const [accountName, screens] of Object.entries(selectScreens())) {
  const account = demoAccounts.find(({ role, email }) => [role, email].includes(accountName));
  if (!account && accountName !== "signed-out") {
    throw new Error(`ACCOUNT=${accountName} is not a role, a demo email or "signed-out".`);
  }

  for (const { route, prepare, name = route.slice(1).replace(/\W+/g, "-") || "home" } of screens) {
    test(`${accountName} ${name}`, async ({ openPhone }) => {
      const phone = await openPhone(account, { route, location: { permission: "precise" } });
      await waitUntilIdle(phone.page);
      await prepare?.(phone);

      for (const { name: variantName, colorScheme, width, height } of VARIANTS) {
        await phone.page.emulateMedia({ colorScheme });
        await phone.page.setViewportSize({ width, height });
        await waitUntilIdle(phone.page);
        const fileName = `${name}.${variantName}.png`;
        await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, accountName, fileName) });
      }
    });
  }
}
