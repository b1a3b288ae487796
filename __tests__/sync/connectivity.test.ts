import { advanceTime, exhaustAttempts, startPhone } from "../support/sync-phone";

async function startMisreportedPhone() {
  const phone = await startPhone();
  phone.adapters.network.state.setState({ isMisreported: true });
  return phone;
}

test("a record is sent within 30 s when the system wrongly reports no connection", async () => {
  const phone = await startMisreportedPhone();
  await phone.create("orders");
  expect(phone.items).toHaveLength(1);

  await advanceTime(30_000);

  expect(phone.server.records.list("orders")).toHaveLength(1);
});

test("the system's report counts again after a request without a response", async () => {
  const phone = await startMisreportedPhone();
  await phone.synchronize();
  phone.server.injectFault("*", { type: "dropRequest" });

  await phone.create("orders");
  await exhaustAttempts();

  expect(phone.items).toMatchObject([{ attempts: 0, isFailed: false }]);
});
