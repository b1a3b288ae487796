import path from "node:path";

import type { Phone } from "../support/phone";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

interface Display {
  colorScheme?: "light" | "dark";
  width?: number;
  height?: number;
}

/** Writes `screenshots/<fileStem>.png`. */
export async function saveScreenshot(
  phone: Phone,
  fileStem: string,
  { colorScheme = "light", width = 390, height = 844 }: Display = {},
): Promise<void> {
  await phone.page.emulateMedia({ colorScheme });
  await phone.page.setViewportSize({ width, height });
  await phone.waitUntilIdle();
  await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileStem}.png`) });
}

export function toFileName(route: string): string {
  return route.replace(/\W+/g, "-").replace(/^-|-$/g, "") || "home";
}
