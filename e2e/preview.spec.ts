import { expect, test } from "./support/fixtures";

test("a restart keeps the session", async ({ company, openPhone }) => {
  const phone = await openPhone(company.rep, { route: "/more" });
  await expect(phone.page.getByText(company.rep.name)).toBeVisible();

  await phone.restart("/more");

  await expect(phone.page.getByText(company.rep.name)).toBeVisible();
});

test("a restart keeps the phone's location settings", async ({ openPhone }) => {
  const phone = await openPhone(undefined, { location: { permission: "denied" } });
  await phone.setPosition({ lat: 51.5 });

  await phone.restart();

  expect(await phone.getLocationState()).toMatchObject({
    permission: "denied",
    position: { lat: 51.5 },
  });
});
