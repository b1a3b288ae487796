import { act, screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildNotification, buildTask, REP } from "@/__tests__/support/task-records";
import { pressButton } from "@/__tests__/support/user-actions";

const TASK = buildTask();
const ASSIGNMENT = buildNotification(REP, { recordId: TASK.id });
const COMMENT = buildNotification(REP, { kind: "task_commented", detail: "Ask for Dana" });

function renderInbox(options = {}) {
  return renderApp({
    member: REP,
    route: "/notifications",
    records: { tasks: [TASK], notifications: [ASSIGNMENT, COMMENT] },
    handlers: { "POST /notifications/read": {} },
    ...options,
  });
}

test("the bell counts unread notifications", async () => {
  await renderInbox({ route: "/today" });

  expect(screen.getByRole("button", { name: "Notifications, 2 unread" })).toBeOnTheScreen();
});

test("a notification opens its record", async () => {
  await renderInbox();

  await pressButton(/gave you a task/);

  expect(screen).toHavePathname(`/tasks/${TASK.id}`);
});

test("opening a notification marks only that one as read", async () => {
  const { server } = await renderInbox();

  await pressButton(/gave you a task/);

  const [request] = server.listRequests("POST /notifications/read");
  expect(request.body).toEqual({ notificationIds: [ASSIGNMENT.id] });
});

test("everything can be marked as read offline", async () => {
  const { adapters } = await renderInbox();
  act(() => adapters.network.setAirplaneMode(true));

  await pressButton(/^Read all/);

  expect(screen.getByText(/Ask for Dana/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Unread/ })).toBeNull();
});

test("the alert that launched the app opens its record", async () => {
  const definePressHandler = (handler) => handler({ route: `/tasks/${TASK.id}` });
  await renderInbox({
    route: "/",
    prepare: ({ adapters }) => Object.assign(adapters.notifications, { definePressHandler }),
  });
  await advanceAppTime(200);

  expect(screen).toHavePathname(`/tasks/${TASK.id}`);
});

test("after a refused prompt, the banner opens the phone's settings", async () => {
  const { adapters } = await renderInbox();
  adapters.notifications.state.setState({ promptAnswer: "denied" });
  await pressButton("Turn on");

  await pressButton("Settings");

  expect(adapters.notifications.state.getState().hasOpenedSettings).toBe(true);
});
