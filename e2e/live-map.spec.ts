import { INITIAL_POSITION } from "@/dev/preview/options";

import { expect, test } from "./support/fixtures";

/** About 170 m, which is past the 100 m that makes a ping due. */
const STEP_DEGREES = 0.0015;

test("acceptance 2: a rep checks in, and their pin appears and moves on the manager's open map", async ({
  company,
  openPhone,
}) => {
  const { page: managerPage } = await openPhone(company.manager, { route: "/live-map" });
  await expect(managerPage.getByText("Nobody is on duty")).toBeVisible();
  const repPhone = await openPhone(company.rep, { location: { permission: "precise" } });

  await repPhone.page.getByRole("button", { name: "Check in" }).click();

  await expect(repPhone.page.getByText(/Checked in at \d+:\d\d/).first()).toBeVisible();
  const pin = managerPage.getByRole("button", { name: "Pin of Rita Okafor, up to date" });
  await expect(pin).toBeInViewport();
  const { y: initialY } = (await pin.boundingBox())!;

  await repPhone.setPosition({ lat: INITIAL_POSITION.lat + STEP_DEGREES });

  await expect.poll(async () => (await pin.boundingBox())!.y).toBeLessThan(initialY - 50);
  await pin.click();
  const card = managerPage.getByRole("group", { name: "Details of Rita Okafor" });
  await expect(card).toContainText("Updated just now");
  await expect(card).toContainText("82%");
});
