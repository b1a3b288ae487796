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
  restart(): void;
}

/** Dispatched on the parent window after each start. */
export const PHONE_STARTED_EVENT = "preview-phone-started";

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}
