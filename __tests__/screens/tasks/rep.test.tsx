import { act, screen } from "expo-router/testing-library";

import { advanceAppTime, renderApp } from "@/__tests__/support/render-app";
import { buildTask, REP } from "@/__tests__/support/task-records";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

async function renderTask({ path = "", isOffline = false } = {}) {
  const task = buildTask();
  const route = `/tasks/${task.id}${path}`;
  const app = await renderApp({ member: REP, route, records: { tasks: [task] } });
  act(() => app.adapters.network.setAirplaneMode(isOffline));
  return { ...app, task };
}

test("Today marks an open task that is past due as overdue", async () => {
  const tasks = [buildTask({ due: "2027-02-28T17:00:00.000Z" })];
  await renderApp({ member: REP, route: "/today", records: { tasks } });

  expect(await screen.findByText(/^Due yesterday/)).toBeOnTheScreen();
  expect(screen.getByText("Overdue")).toBeOnTheScreen();
});

test("Today leaves out finished tasks", async () => {
  const tasks = [buildTask({ title: "Finished", status: "done" }), buildTask({ title: "Waiting" })];
  await renderApp({ member: REP, route: "/today", records: { tasks } });

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
  expect(screen.queryByText("Finished")).toBeNull();
});

test("marking a task as done sends only its status", async () => {
  const { server } = await renderTask();

  await pressButton("Mark as done");

  expect(server.listRequests("PATCH /tasks/*").map(({ body }) => body)).toEqual([
    { status: "done" },
  ]);
});

test("a comment written offline shows at once, marked as unsent", async () => {
  await renderTask({ isOffline: true });

  await fillFields({ Comment: "The shop is closed" });
  await pressButton("Send comment");

  expect(screen.getByText("The shop is closed")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
});

test("a sent comment leaves no draft", async () => {
  const { services } = await renderTask({ isOffline: true });

  await fillFields({ Comment: "The shop is closed" });
  await pressButton("Send comment");

  expect([...services.session.workspace.drafts.values.keys()]).toEqual([]);
});

test("an empty comment is refused with its cause", async () => {
  await renderTask();

  await pressButton("Send comment");

  expect(screen.getByText("Write something or add a photo.")).toBeOnTheScreen();
});

test("the rep is told when a cancellation replaced their offline done", async () => {
  const { server, adapters, task } = await renderTask({ isOffline: true });
  const cancelledTask = server.records.put("tasks", { ...task, status: "cancelled" });
  server.addRoute("PATCH /tasks/*", () => ({ status: 200, body: cancelledTask }));
  await pressButton("Mark as done");

  act(() => adapters.network.setAirplaneMode(false));
  await advanceAppTime();

  expect(screen.getByText(/Your manager marked this as cancelled/)).toBeOnTheScreen();
});

test("a comment is sent although the status change before it was refused", async () => {
  const { server } = await renderTask();
  server.injectFault("PATCH /tasks/*", { type: "refuse", status: 409, code: "task_reassigned" });
  server.addRoute("POST /tasks/*/comments", () => ({ status: 200, body: {} }));
  await pressButton("Start task");

  await fillFields({ Comment: "Dana signs on Friday" });
  await pressButton("Send comment");

  expect(server.listRequests("POST /tasks/*/comments")).toHaveLength(1);
});

test("the assignee has no options menu", async () => {
  await renderTask();

  expect(screen.getByText("Assigned by Mona Haddad")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Task options" })).toBeNull();
});

test("the edit route refuses the assignee with the cause", async () => {
  await renderTask({ path: "/edit" });

  expect(screen.getByText(/Only the person who assigned this task/)).toBeOnTheScreen();
});
