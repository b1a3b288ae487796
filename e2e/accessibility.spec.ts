import { AxeBuilder } from "@axe-core/playwright";

import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/phone";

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

async function listViolations(phone: Phone, route: string): Promise<string[]> {
  const { page } = phone;
  const descriptions: string[] = [];
  for (const colorScheme of ["light", "dark"] as const) {
    // Set before the app starts: in react-native-web, a component can miss a change of scheme.
    await page.emulateMedia({ colorScheme });
    await phone.restart(route);
    await expect(page.getByRole("button").first()).toBeVisible();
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
  expect(await listViolations(await openPhone(), "/sign-in")).toEqual([]);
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
      expect.soft(await listViolations(phone, route), route).toEqual([]);
    }
  });
}
