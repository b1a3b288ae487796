import { listViolations } from "./support/accessibility";
import { createClient, createProduct } from "./support/clients";
import { expect, test } from "./support/fixtures";
import { listAppRoutes, visitRoutes } from "./support/routes";

const TIMEOUT_MS = 10 * 60_000;
const SIGNED_OUT_ROUTES = ["/sign-in", "/create-account", "/forgot-password"];
const ROUTES_WITHOUT_ID = listAppRoutes().filter(({ pattern }) => !/\[\w*id]/i.test(pattern));

for (const colorScheme of ["light", "dark"] as const) {
  test(`signed-out screens have labels and contrast in ${colorScheme}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.emulateMedia({ colorScheme });

    for (const route of SIGNED_OUT_ROUTES) {
      await phone.navigate(route);
      await phone.waitUntilIdle();
      expect.soft(await listViolations(phone), route).toEqual([]);
    }
  });

  for (const role of ["rep", "admin"] as const) {
    test(`the ${role}'s screens have labels and contrast in ${colorScheme}`, async ({
      company,
      openPhone,
    }) => {
      test.setTimeout(TIMEOUT_MS);
      await Promise.all([createClient(company.admin), createProduct(company.admin)]);
      const phone = await openPhone(company[role]);
      await phone.page.emulateMedia({ colorScheme });

      await visitRoutes(phone, ROUTES_WITHOUT_ID, async ({ pattern }) => {
        expect.soft(await listViolations(phone), pattern).toEqual([]);
      });
    });
  }
}
