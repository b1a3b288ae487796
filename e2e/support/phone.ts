import type { Page } from "@playwright/test";

import type { FakeLocationState } from "@/dev/fakes/location";
import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Credentials } from "@/dev/preview/phone";

/** One installation of the app. `page.evaluate` reaches every fake at `window.previewPhone`. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Starts the app at `route` and keeps what it stored, like a restart or a deep link. */
  async restart(route = "/"): Promise<void> {
    await this.page.goto(route);
    await this.page.waitForFunction(() => window.previewPhone);
  }

  /** Signs in without the form. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.evaluate((login) => window.previewPhone.signIn(login), { email, password });
  }

  /** Opens `route` in the running app. */
  async navigate(route: string): Promise<void> {
    await this.page.evaluate((href) => window.previewPhone.navigate(href), route);
  }

  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => window.previewPhone.adapters.network.setAirplaneMode(value),
      isEnabled,
    );
  }

  /** Sets the permission, the answer to its prompt, location services or the position. */
  async setLocationState(changes: Partial<FakeLocationState>): Promise<void> {
    await this.page.evaluate(
      (value) => window.previewPhone.adapters.location.state.setState(value),
      changes,
    );
  }

  getLocationState(): Promise<FakeLocationState> {
    return this.page.evaluate(() => window.previewPhone.adapters.location.state.getState());
  }

  /** Moves the phone, which delivers a sample while tracking is on. */
  async setPosition(position: Partial<typeof INITIAL_POSITION>): Promise<void> {
    await this.setLocationState({ position: { ...INITIAL_POSITION, ...position } });
  }
}
