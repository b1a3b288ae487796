import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";

/** The rules that also hold on a phone. The others concern web documents. */
const AXE_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
];
const ANIMATION_DURATION_MS = 400;

const ROUTES_BY_ROLE = {
  rep: ["/today", "/clients", "/clients/new", "/expenses/new", "/more", "/profile", "/sync"],
  admin: ["/live-map", "/planner", "/approvals", "/reports", "/products", "/team", "/tasks/new"],
};

async function listViolations(page: Page): Promise<string[]> {
  const descriptions: string[] = [];
  // Light comes last, because react-native-web misses a change of scheme while the app starts.
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const { violations } = await new AxeBuilder({ page }).withRules(AXE_RULES).analyze();
    for (const { id, nodes } of violations) {
      descriptions.push(
        ...nodes.map((node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`),
      );
    }
  }
  return descriptions;
}

test("sign-in has labelled controls and enough contrast", async ({ openPhone }) => {
  const { page } = await openPhone();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();

  expect(await listViolations(page)).toEqual([]);
});

for (const role of ["rep", "admin"] as const) {
  test(`the ${role}'s screens have labelled controls and enough contrast`, async ({
    company,
    openPhone,
  }) => {
    test.slow();
    await Promise.all([createClient(company.admin), createProduct(company.admin)]);
    const phone = await openPhone(company[role]);

    for (const route of ROUTES_BY_ROLE[role]) {
      await phone.restart(route);
      await expect(phone.page.getByRole("button").first()).toBeVisible();
      expect.soft(await listViolations(phone.page), route).toEqual([]);
    }
  });
}
