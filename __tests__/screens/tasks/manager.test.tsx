import { screen } from "expo-router/testing-library";

import { buildMember } from "@/__tests__/support/records";
import { renderApp } from "@/__tests__/support/render-app";
import { buildTask, MANAGER, REP } from "@/__tests__/support/task-records";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";

const COLLEAGUE = buildMember({ name: "Cora Lind", managerId: MANAGER.id });
const TASK = buildTask();

function renderAsManager(route, tasks = [TASK]) {
  return renderApp({ member: MANAGER, route, records: { members: [REP, COLLEAGUE], tasks } });
}

function chooseOption(name) {
  return pressElement(screen.getByRole("radio", { name }));
}

function listPatches(server) {
  return server.listRequests("PATCH /tasks/*").map(({ body }) => body);
}

test("the form sends a new task, due at 17:00 tomorrow by default", async () => {
  const { server } = await renderAsManager("/tasks/new");
  server.addRoute("POST /tasks", ({ body }) => ({ status: 201, body: buildTask(body) }));
  await fillFields({ Title: "Call Dana" });
  await pressButton(/^Assign to/);
  await chooseOption(REP.name);

  await pressButton("Assign task");

  expect(server.listRequests("POST /tasks")[0].body).toMatchObject({
    title: "Call Dana",
    assigneeId: REP.id,
    due: "2027-03-02T17:00:00.000Z",
  });
});

test("the form names each missing field", async () => {
  await renderAsManager("/tasks/new");

  await pressButton("Assign task");

  expect(screen.getByText("Say what needs doing.")).toBeOnTheScreen();
  expect(screen.getByText("Choose who will do this task.")).toBeOnTheScreen();
});

test("an edit sends only the changed field", async () => {
  const { server } = await renderAsManager(`/tasks/${TASK.id}/edit`);
  await chooseOption("High");

  await pressButton("Save task");

  expect(listPatches(server)).toEqual([{ priority: "high" }]);
});

test("the menu reassigns a task", async () => {
  const { server } = await renderAsManager(`/tasks/${TASK.id}`);
  await pressButton("Task options");
  await pressButton("Reassign");

  await chooseOption(COLLEAGUE.name);

  expect(listPatches(server)).toEqual([{ assigneeId: COLLEAGUE.id }]);
});

test("a cancellation can be undone", async () => {
  const { server } = await renderAsManager(`/tasks/${TASK.id}`);
  await pressButton("Task options");
  await pressButton("Cancel task");

  await pressButton("Undo");

  expect(listPatches(server)).toEqual([{ status: "cancelled" }, { status: "open" }]);
});

test("the overdue filter hides tasks that are not due yet", async () => {
  await renderAsManager("/tasks", [TASK, buildTask({ title: "Late", due: "2027-02-28T17:00Z" })]);

  await chooseOption("Overdue");

  expect(screen.getByText("Late")).toBeOnTheScreen();
  expect(screen.queryByText(TASK.title)).toBeNull();
});

test("the assignee filter is sent to the server", async () => {
  const { server } = await renderAsManager("/tasks");
  await pressButton("All reps");

  await chooseOption(COLLEAGUE.name);

  expect(server.listRequests("GET /tasks").at(-1).query.get("assigneeId")).toBe(COLLEAGUE.id);
});
