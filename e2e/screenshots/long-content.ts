import { getApiUrl } from "../support/api";
import type { Phone } from "../support/phone";

const NAME_LENGTH = 60;
const NAME_SUFFIX = " Featherstonehaugh International Trading and Distribution";
const AMOUNT_OFFSET = 1_234_000;
const NAME_KEY_PATTERN = /^(name|title)$|Name$/;
const AMOUNT_KEY_PATTERN = /total|amount|value|balance|limit/i;
const POSITIVE_MONEY_PATTERN = /^(?!0\.00)\d{1,6}\.\d\d$/;

function lengthenValue(key: string, value: unknown): unknown {
  if (typeof value !== "string") return value;
  if (NAME_KEY_PATTERN.test(key)) return value.padEnd(NAME_LENGTH, NAME_SUFFIX);
  if (AMOUNT_KEY_PATTERN.test(key) && POSITIVE_MONEY_PATTERN.test(value)) {
    return (Number(value) + AMOUNT_OFFSET).toFixed(2);
  }
  return value;
}

/** Gives every later API response 60-character names and 7-digit amounts. */
export async function lengthenResponses({ page }: Phone): Promise<void> {
  await page.route(`${getApiUrl()}/**`, async (route) => {
    if (route.request().method() !== "GET") return route.continue();
    const response = await route.fetch();
    if (response.headers()["content-type"] !== "application/json") {
      return route.fulfill({ response });
    }
    await route.fulfill({ response, json: JSON.parse(await response.text(), lengthenValue) });
  });
}
