import {
  test as baseTest,
  expect,
  type BrowserContext,
  type ConsoleMessage,
} from "@playwright/test";

import type { FakeLocationState } from "@/dev/fakes/location";
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from "@/dev/preview/options";
import type { Credentials } from "@/dev/preview/phone";

import { getApiUrl } from "./api";
import { createCompany, type TestCompany } from "./company";
import { Phone } from "./phone";

const CHROMIUM_MESSAGE_PATTERNS = [
  // Each refused request, such as a wrong password.
  /^Failed to load resource: .* status of 4\d\d/,
  // Software rendering of a chart, on a machine without a GPU.
  /GL Driver Message/,
];
const FAILING_CONSOLE_TYPES = ["error", "warning"];

interface PhoneOptions {
  route?: string;
  location?: Partial<FakeLocationState>;
}

interface Fixtures {
  /** A new company with an admin, a manager and a rep. */
  company: TestCompany;
  /** Opens a fresh install in its own browser context, signed in when `user` is given. */
  openPhone(user?: Credentials, options?: PhoneOptions): Promise<Phone>;
}

function isAppProblem(message: ConsoleMessage): boolean {
  const isFromChromium = CHROMIUM_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
  return FAILING_CONSOLE_TYPES.includes(message.type()) && !isFromChromium;
}

/** A route handler that is still running when its context closes would throw. */
async function closeContext(context: BrowserContext): Promise<void> {
  await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
  await context.close();
}

export const test = baseTest.extend<Fixtures>({
  company: async ({}, use) => use(await createCompany()),

  openPhone: async ({ browser, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    const previewOptions: PreviewOptions = { apiUrl: getApiUrl(), hasControls: false };
    const localStorage = [{ name: PREVIEW_OPTIONS_KEY, value: JSON.stringify(previewOptions) }];

    await use(async (user, { route, location } = {}) => {
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      context.on("weberror", (event) => consoleErrors.push(String(event.error().stack)));
      context.on("console", (message) => {
        if (isAppProblem(message)) {
          consoleErrors.push(message.text());
        }
      });

      const phone = new Phone(await context.newPage());
      await phone.restart();
      if (location) await phone.setLocationState(location);
      if (user) await phone.signIn(user);
      if (route) await phone.navigate(route);
      return phone;
    });

    await Promise.all(contexts.map(closeContext));
    expect(consoleErrors, "console errors and warnings").toEqual([]);
  },
});

export { expect };
