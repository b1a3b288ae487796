import type { FakeAdapters } from "@/dev/fakes";

export interface Credentials {
  email: string;
  password: string;
}

/** What the control panel and Playwright use to drive one phone. */
export interface PreviewPhone {
  adapters: FakeAdapters;
  /** Signs the current user out first, if there is one. */
  signIn(credentials: Credentials): Promise<void>;
  navigate(route: string): void;
  /** Closes every stack screen. */
  returnToTabs(): void;
  restart(): void;
  /** Enlarges text like the system setting, until the next restart. 2 is 200%. */
  setFontScale(scale: number): void;
}

/** Dispatched on the parent window after each start. */
export const PHONE_STARTED_EVENT = "preview-phone-started";

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}
