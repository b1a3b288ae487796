import type { Phone } from "../support/phone";

/** Presses the first button whose name matches. */
export function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).first().click();
}

export function waitForToastEnd({ page }: Phone, message: string): Promise<void> {
  return page.getByText(message).waitFor({ state: "hidden" });
}
