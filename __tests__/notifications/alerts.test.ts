import { createSocketPushGateway } from "@/adapters/native/push-gateway";
import { FAKE_PUSH_TOKEN } from "@/dev/fakes/push-gateway";

import { advanceTime } from "../support/sync-phone";
import { buildNotification } from "../support/task-records";
import { startTrackingPhone } from "../support/tracking-phone";

async function startPermittedPhone() {
  const phone = await startTrackingPhone();
  phone.identity.company.currency = "USD";
  phone.server.setIdentity(phone.identity);
  await phone.synchronize();
  await phone.adapters.notifications.requestPermission();
  return Object.assign(phone, {
    addNotification: (fields = {}) =>
      phone.server.records.put("notifications", buildNotification(phone.identity.member, fields)),
    listTitles: () => phone.adapters.notifications.state.getState().alerts.map((it) => it.title),
    async receiveMessage() {
      phone.adapters.pushGateway.emitMessage();
      await advanceTime();
    },
  });
}

test("the gateway's token is sent to the server once per launch", async () => {
  const { server } = await startPermittedPhone();

  const bodies = server.listRequests("PUT /notifications/push-token").map(({ body }) => body);
  expect(bodies).toEqual([{ pushToken: FAKE_PUSH_TOKEN }]);
});

test("a gateway message displays the new notification", async () => {
  const phone = await startPermittedPhone();
  phone.addNotification();

  await phone.receiveMessage();

  expect(phone.listTitles()).toEqual(["Mona Haddad gave you a task"]);
});

test("a notification that arrives by message and by sync is displayed once", async () => {
  const phone = await startPermittedPhone();
  phone.addNotification();

  await advanceTime(1_000);
  await Promise.all([phone.receiveMessage(), phone.synchronize()]);

  expect(phone.listTitles()).toHaveLength(1);
});

test("a launch displays only what arrived while the app was closed", async () => {
  const phone = await startPermittedPhone();
  phone.addNotification();
  await phone.receiveMessage();
  await phone.launch({ isOffline: true });
  await phone.adapters.notifications.requestPermission();
  phone.addNotification({ kind: "task_cancelled" });

  await advanceTime(1_000);
  await phone.setOffline(false);

  expect(phone.listTitles()).toEqual(["Mona Haddad cancelled a task"]);
});

test("many new notifications become one summary", async () => {
  const phone = await startPermittedPhone();
  for (let index = 0; index < 4; index++) phone.addNotification();

  await phone.receiveMessage();

  expect(phone.listTitles()).toEqual(["4 new notifications"]);
});

test("a notification that merged another event is displayed with its new count", async () => {
  const phone = await startPermittedPhone();
  const { id } = phone.addNotification({ kind: "order_confirmed" });
  await phone.receiveMessage();
  phone.server.records.put("notifications", { id, eventCount: 2 });

  await phone.receiveMessage();

  expect(phone.listTitles().at(-1)).toBe("2 orders confirmed");
});

test("the tracking task fetches notifications in the background", async () => {
  const phone = await startPermittedPhone();
  await phone.checkIn();
  await phone.setForeground(false);
  phone.addNotification();

  await phone.moveTo(1);

  expect(phone.listTitles()).toHaveLength(1);
});

test("the tracking task fetches at most once a minute", async () => {
  const phone = await startPermittedPhone();
  await phone.checkIn();
  await phone.setForeground(false);

  await phone.moveTo(1);
  await phone.moveTo(2);

  expect(phone.server.listRequests("GET /notifications")).toHaveLength(1);
});

test("sign-out removes the member's alerts", async () => {
  const phone = await startPermittedPhone();
  phone.addNotification();
  await phone.receiveMessage();

  await phone.session.signOut();

  expect(phone.listTitles()).toEqual([]);
});

test("the production gateway forwards only socket events about notifications", () => {
  const events = { subscribe: jest.fn() };
  const listener = jest.fn();
  createSocketPushGateway(events).onMessage(listener);
  const [emitEvent] = events.subscribe.mock.calls[0];

  emitEvent({ type: "changed", entities: ["orders"] });
  emitEvent({ type: "changed", entities: ["notifications", "tasks"] });

  expect(listener).toHaveBeenCalledTimes(1);
});
