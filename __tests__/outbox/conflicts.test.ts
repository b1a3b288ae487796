import { applyChanges } from "@/services/outbox/apply-changes";

import { startPhone } from "../support/sync-phone";

test("an update carries only its fields and the revision that the user saw", async () => {
  const phone = await startPhone();
  const task = phone.server.records.put("tasks", { id: crypto.randomUUID(), title: "Call" });

  await phone.update("tasks", task, { status: "done" });

  const [request] = phone.server.listRequests("PATCH /tasks/*");
  expect(request.body).toEqual({ status: "done" });
  expect(request.headers.get("x-base-revision")).toBe(String(task.revision));
});

test("the rep gets a notice when the server keeps a manager's status", async () => {
  const phone = await startPhone();
  const task = phone.server.records.put("tasks", { id: crypto.randomUUID(), status: "cancelled" });
  phone.server.addRoute("PATCH /tasks/*", () => ({ status: 200, body: task }));

  await phone.update("tasks", task, { status: "done" });

  expect([...phone.workspace.notices.values.values()]).toMatchObject([
    { recordId: task.id, status: "cancelled" },
  ]);
});

test("a check-in that collides with a second phone's adopts that session", async () => {
  const phone = await startPhone();
  const { id } = phone.server.records.put("attendance", { id: crypto.randomUUID() });
  const fault = { type: "refuse", status: 409, code: "attendance_already_open", fields: { id } };
  phone.server.injectFault("POST /attendance", fault);
  await phone.setOffline(true);
  const checkIn = await phone.create("attendance");
  await phone.update("attendance", checkIn, { checkOutAt: "2027-03-01T17:00:00Z" });

  await phone.setOffline(false);

  expect(await phone.read("attendance")).toMatchObject([
    { id, checkOutAt: "2027-03-01T17:00:00Z" },
  ]);
  expect(phone.workspace.queue.resolveRecordId(checkIn.id)).toBe(id);
});

test("an unsent comment is shown beside a colleague's, and only once", () => {
  const task = { id: "t", revision: 2, comments: [{ id: "colleague" }, { id: "sent" }] };
  const appends = { comments: [{ id: "sent" }, { id: "unsent" }] };

  const result = applyChanges(new Map([["t", task]]), [
    { entity: "tasks", id: "t", op: "update", appends },
  ]);

  expect(result.get("t").comments.map(({ id }) => id)).toEqual(["colleague", "sent", "unsent"]);
});

test("one cancellation that overrides two changes gives one notice", async () => {
  const phone = await startPhone();
  const task = phone.server.records.put("tasks", { id: crypto.randomUUID(), status: "cancelled" });
  phone.server.addRoute("PATCH /tasks/*", () => ({ status: 200, body: task }));

  await phone.update("tasks", task, { status: "in_progress" });
  await phone.update("tasks", task, { status: "done" });

  expect(phone.workspace.notices.values.size).toBe(1);
});
