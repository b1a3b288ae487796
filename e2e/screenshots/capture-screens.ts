// Captures each listed screen and sheet with the demo company's data.
import demoAccounts from "@/dev/demo-accounts.json";
import type { Credentials } from "@/dev/preview/phone";

import { listViolations } from "../support/accessibility";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { lengthenResponses } from "./long-content";
import { saveScreenshot, toFileName } from "./save-screenshot";
import { SCREENS_BY_ROLE, type Screen } from "./screens";

const PHONE_OPTIONS = { location: { permission: "precise" } } as const;

async function openScreen(phone: Phone, screen: Screen, account?: Credentials): Promise<void> {
  if (account) await phone.signIn(account);
  await phone.navigate(screen.route);
  await phone.waitUntilIdle();
  await screen.prepare?.(phone);
}

for (const [roleName, screens] of Object.entries(SCREENS_BY_ROLE)) {
  const account = demoAccounts.find(({ role }) => role === roleName);

  for (const screen of screens) {
    const fileStem = `${roleName}/${screen.name ?? toFileName(screen.route)}`;

    test(`${fileStem} filled`, async ({ openPhone }) => {
      const phone = await openPhone(undefined, PHONE_OPTIONS);
      await openScreen(phone, screen, account);

      await saveScreenshot(phone, `${fileStem}.light`);
      expect.soft(await listViolations(phone), "light").toEqual([]);
      await saveScreenshot(phone, `${fileStem}.dark`, { colorScheme: "dark" });
      expect.soft(await listViolations(phone), "dark").toEqual([]);
      await saveScreenshot(phone, `${fileStem}.tablet`, { width: 834, height: 1194 });
      await phone.setAirplaneMode(true);
      await saveScreenshot(phone, `${fileStem}.offline`);
    });

    test(`${fileStem} long`, async ({ openPhone }) => {
      const phone = await openPhone(undefined, PHONE_OPTIONS);
      await lengthenResponses(phone);
      await openScreen(phone, screen, account);

      await saveScreenshot(phone, `${fileStem}.narrow`, { width: 320, height: 640 });
      await saveScreenshot(phone, `${fileStem}.narrow-tall`, { width: 320, height: 1400 });
      await phone.setFontScale(2);
      await saveScreenshot(phone, `${fileStem}.large-font`);
    });
  }
}
