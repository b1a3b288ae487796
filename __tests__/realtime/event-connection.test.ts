import { advanceTime, startPhone } from "../support/sync-phone";

async function startConnectedPhone() {
  const phone = await startPhone();
  const [socket] = phone.adapters.network.sockets;
  socket.accept();
  await advanceTime();
  socket.receiveMessage({ type: "ready" });
  await advanceTime();
  return { phone, socket };
}

test("a changed event downloads the change", async () => {
  const { phone, socket } = await startConnectedPhone();
  phone.server.records.put("clients", { id: crypto.randomUUID() });

  socket.receiveMessage({ type: "changed", entities: ["clients"] });
  await advanceTime();

  expect(await phone.read("clients")).toHaveLength(1);
});

test("changes arrive by polling while the socket is down", async () => {
  const phone = await startPhone();
  phone.server.records.put("clients", { id: crypto.randomUUID() });

  await advanceTime(30_000);

  expect(await phone.read("clients")).toHaveLength(1);
});

test("an unanswered heartbeat opens a new socket", async () => {
  const { phone } = await startConnectedPhone();

  await advanceTime(52_000);

  expect(phone.adapters.network.sockets).toHaveLength(2);
});

test("the socket closes in the background", async () => {
  const { phone } = await startConnectedPhone();

  phone.adapters.lifecycle.setForeground(false);

  expect(phone.workspace.events.state.getState().isConnected).toBe(false);
});

test("close code 4403 signs a deactivated member out at once", async () => {
  const { phone, socket } = await startConnectedPhone();
  phone.server.injectFault("*", { type: "refuse", status: 403, code: "member_deactivated" });

  socket.close(4403);
  await advanceTime();

  expect(phone.session.state.getState().status).toBe("signedOut");
});
