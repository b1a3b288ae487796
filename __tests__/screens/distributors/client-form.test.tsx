import { screen } from "expo-router/testing-library";

import { buildClient } from "@/__tests__/support/client-records";
import { buildMember } from "@/__tests__/support/records";
import { DISTRIBUTOR, OUTLET, renderDistributors } from "@/__tests__/support/render-distributors";
import { chooseOption, pressButton } from "@/__tests__/support/user-actions";

const DIRECT_CLIENT = buildClient({ name: "Corner Basket" });

function openForm(client) {
  return renderDistributors({
    member: buildMember({ role: "manager" }),
    route: `/clients/${client.id}/edit`,
    records: { clients: [DISTRIBUTOR, OUTLET, DIRECT_CLIENT] },
  });
}

test("a manager chooses a client's distributor", async () => {
  const { listBodies } = await openForm(DIRECT_CLIENT);
  await pressButton(/^Supplying distributor/);
  await chooseOption(/Northside Distributors/);

  await pressButton("Save client");

  expect(listBodies(`PATCH /clients/${DIRECT_CLIENT.id}`)).toEqual([
    { distributorId: DISTRIBUTOR.id },
  ]);
});

test("only distributors are offered", async () => {
  await openForm(DIRECT_CLIENT);

  await pressButton(/^Supplying distributor/);

  expect(screen.getByRole("radio", { name: /Northside Distributors/ })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /Maple Street Market/ })).toBeNull();
});

test("a distributor with outlets cannot become a retailer", async () => {
  await openForm(DISTRIBUTOR);
  await chooseOption("Retailer");

  await pressButton("Save client");

  expect(screen.getByText(/^It still supplies other clients/)).toBeOnTheScreen();
});
