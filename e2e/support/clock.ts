import { getApiUrl } from "./api";
import type { Phone } from "./phone";

/**
 * Makes `instant` the phone's time. The app corrects its clock from `X-Server-Time`, so that header
 * moves too. The server keeps the real time and clamps later entries, so `instant` must be past.
 */
export async function setPhoneTime({ page }: Phone, instant: string): Promise<void> {
  await page.clock.setFixedTime(instant);
  await page.route(`${getApiUrl()}/**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), "x-server-time": instant } });
  });
}
