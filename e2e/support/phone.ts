import type { Page, Request } from "@playwright/test";

import type { FakeLocationState } from "@/dev/fakes/location";
import { INITIAL_POSITION } from "@/dev/preview/options";
import type { Credentials } from "@/dev/preview/phone";

/** Longer than the app's longest transition. */
const ANIMATION_DURATION_MS = 400;

/** One installation of the app. `page.evaluate` reaches every fake at `window.previewPhone`. */
export class Phone {
  private readonly pendingRequests = new Set<Request>();
  private requestCount = 0;

  constructor(readonly page: Page) {
    page.on("request", (request) => {
      this.pendingRequests.add(request);
      this.requestCount += 1;
    });
    page.on("requestfinished", (request) => this.pendingRequests.delete(request));
    page.on("requestfailed", (request) => this.pendingRequests.delete(request));
  }

  /** Starts the app at `route` and keeps what it stored, like a restart or a deep link. */
  async restart(route = "/"): Promise<void> {
    await this.page.goto(route);
    this.pendingRequests.clear();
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
    // The app leaves the body of an interrupted request unread, so it may never finish.
    if (isEnabled) this.pendingRequests.clear();
  }

  async setFontScale(scale: number): Promise<void> {
    await this.page.evaluate((value) => window.previewPhone.setFontScale(value), scale);
  }

  /** Resolves when no request has run for the length of one animation. */
  async waitUntilIdle(): Promise<void> {
    let finishedCount;
    do {
      finishedCount = this.requestCount - this.pendingRequests.size;
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    } while (finishedCount !== this.requestCount);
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
