import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildSession, DEV, renderAttendance } from "../support/attendance-board";
import { advanceAppTime } from "../support/render-app";
import { pressElement } from "../support/user-actions";

async function pickTime(label, time) {
  await pressElement(screen.getByLabelText(new RegExp(`^${label}:`)));
  fireEvent.changeText(screen.getByLabelText("HH:mm"), time);
  await pressElement(screen.getByText("Done"));
}

async function submitForm(buttonLabel, reason) {
  fireEvent.changeText(screen.getByLabelText("Reason"), reason);
  await pressElement(screen.getByText(buttonLabel));
}

async function openCorrectionForm() {
  const session = buildSession();
  const app = await renderAttendance(`/attendance/${session.id}`, [session]);
  await pressElement(screen.getByText("Correct times"));
  return app;
}

async function addDayForDev() {
  await pressElement(screen.getByText("Dev Kapoor"));
  await pressElement(screen.getByText("Add a forgotten day"));
  await pickTime("Check-in", "08:00");
  await pickTime("Check-out", "12:15");
  await submitForm("Add day", "Phone was out of battery");
}

test("a correction without a reason is not sent", async () => {
  const { server } = await openCorrectionForm();

  await submitForm("Save correction", " ");

  expect(screen.getByText("Enter a reason.")).toBeOnTheScreen();
  expect(server.listRequests("PATCH /attendance/*")).toEqual([]);
});

test("a correction sends the times and the reason", async () => {
  const { server } = await openCorrectionForm();

  await pickTime("Check-out", "18:00");
  await submitForm("Save correction", "Stayed for the stock count");

  expect(server.listRequests("PATCH /attendance/*").map(({ body }) => body)).toEqual([
    {
      checkInAt: "2027-03-01T09:00:00.000Z",
      checkOutAt: "2027-03-01T18:00:00.000Z",
      correctionNote: "Stayed for the stock count",
      status: "corrected",
    },
  ]);
});

test("an offline correction shows at once, marked as not sent", async () => {
  const { adapters } = await openCorrectionForm();
  act(() => adapters.network.setAirplaneMode(true));

  await pickTime("Check-out", "18:00");
  await submitForm("Save correction", "Stayed for the stock count");

  for (const text of ["9.00 h", "Not sent yet", "Corrected by Miguel Santos"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a day added offline shows on the board", async () => {
  const { adapters } = await renderAttendance("/attendance", []);
  act(() => adapters.network.setAirplaneMode(true));

  await addDayForDev();

  expect(screen.getByRole("button", { name: /Dev Kapoor/ })).toHaveTextContent(/4\.25 h/);
});

test("a day added offline is sent for that rep when the network returns", async () => {
  const { adapters, server } = await renderAttendance("/attendance", []);
  server.addRoute("POST /attendance", ({ body }) => ({
    status: 201,
    body: server.records.put("attendance", buildSession(body)),
  }));
  act(() => adapters.network.setAirplaneMode(true));
  await addDayForDev();

  act(() => adapters.network.setAirplaneMode(false));
  await advanceAppTime(200);

  expect(server.listRequests("POST /attendance")).toMatchObject([
    { body: { memberId: DEV.id, checkInAt: "2027-03-01T08:00:00.000Z" } },
  ]);
});

test("an unsent day of a rep is not in the manager's own attendance", async () => {
  const { adapters } = await renderAttendance("/attendance", []);
  act(() => adapters.network.setAirplaneMode(true));
  await addDayForDev();

  act(() => router.push("/my-attendance"));
  await advanceAppTime(200);

  expect(screen.getByText("My attendance")).toBeOnTheScreen();
  expect(screen.queryByText("4.25 h")).toBeNull();
});

test("a link with a malformed date opens the form on today", async () => {
  await renderAttendance("/attendance/new?date=soon", []);

  expect(screen.getByLabelText(/^Date: .*2027/)).toHaveTextContent(/March 1,|^1 March/);
});

test("a refused day is corrected with only the fields that its request takes", async () => {
  const { server } = await renderAttendance("/attendance", []);
  const refusal = { type: "refuse", status: 422, code: "validation_failed" };
  server.injectFault("POST /attendance", refusal);
  await addDayForDev();
  const [{ body: refusedBody }] = server.listRequests("POST /attendance");

  act(() => router.push(`/attendance/correct?id=${refusedBody.id}`));
  await advanceAppTime(200);
  await submitForm("Save correction", "Left the phone at home");

  const [, { body }] = server.listRequests("POST /attendance");
  expect(body).toEqual({ ...refusedBody, correctionNote: "Left the phone at home" });
});
