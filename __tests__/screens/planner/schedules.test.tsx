import { screen } from "expo-router/testing-library";

import { ALDER, AMARA, BIRCH, CEDAR, renderManagerApp } from "@/__tests__/support/planner";
import { advanceAppTime } from "@/__tests__/support/render-app";
import { fillFields, pressButton, pressElement } from "@/__tests__/support/user-actions";

const schedule = {
  id: crypto.randomUUID(),
  memberId: AMARA.id,
  name: "North loop",
  clientIds: [ALDER.id, BIRCH.id],
  weekdays: [3],
  intervalWeeks: 2,
  startDate: "2027-02-22",
  endDate: null,
  active: true,
};

async function openScheduleForm() {
  const app = await renderManagerApp("/schedules", { schedules: [schedule] });
  await pressElement(await screen.findByRole("button", { name: /North loop/ }));
  return app;
}

test("the list shows a schedule's next date", async () => {
  await renderManagerApp("/schedules", { schedules: [schedule] });

  expect(await screen.findByText(/Every 2 weeks · next Wed.*10/)).toBeOnTheScreen();
});

test("a new schedule is sent with its days and ordered clients", async () => {
  const { server } = await renderManagerApp(`/schedules/new?memberId=${AMARA.id}`);

  await fillFields({ Name: "South loop" });
  await pressElement(screen.getByRole("checkbox", { name: "Thu" }));
  await pressElement(screen.getByRole("checkbox", { name: "Mon" }));
  await pressElement(screen.getByRole("radio", { name: "Every 3 weeks" }));
  await pressButton("Add clients");
  await pressElement(screen.getByRole("checkbox", { name: /Birch/ }));
  await pressElement(screen.getByRole("checkbox", { name: /Alder/ }));
  await pressButton("Add 2 clients");
  await pressButton("Save schedule");
  await advanceAppTime(200);

  expect(server.records.list("schedules")).toMatchObject([
    { memberId: AMARA.id, weekdays: [1, 4], intervalWeeks: 3, clientIds: [BIRCH.id, ALDER.id] },
  ]);
});

test("a planned day repeats from the next day on, with its weekday and clients", async () => {
  const { server } = await renderManagerApp("/planner");
  await advanceAppTime(200);
  await pressButton("Day actions");
  await pressButton(/Repeat this day/);
  await fillFields({ Name: "Monday loop" });
  await pressButton("Save schedule");
  await advanceAppTime(200);

  expect(server.records.list("schedules")).toMatchObject([
    {
      memberId: AMARA.id,
      weekdays: [1],
      startDate: "2027-03-02",
      clientIds: [ALDER.id, BIRCH.id, CEDAR.id],
    },
  ]);
});

test("a schedule without days or clients is refused under those fields", async () => {
  await renderManagerApp("/schedules/new");

  await pressButton("Save schedule");

  expect(screen.getByText("Choose at least one day.")).toBeOnTheScreen();
  expect(screen.getByText("Add at least one client.")).toBeOnTheScreen();
});

test("an edit sends only the changed field", async () => {
  const { server } = await openScheduleForm();

  await pressButton(/Birch Pharmacy/);
  await pressButton("Move up");
  await pressButton("Save schedule");
  await advanceAppTime(200);

  const [request] = server.listRequests(`PATCH /schedules/${schedule.id}`);
  expect(request.body).toEqual({ clientIds: [BIRCH.id, ALDER.id] });
});

test("a paused schedule says so", async () => {
  await openScheduleForm();

  await pressButton("Schedule actions");
  await pressButton(/Pause schedule/);

  expect(await screen.findByText("Paused. It plans no visits.")).toBeOnTheScreen();
});

test("a deleted schedule leaves the list", async () => {
  await openScheduleForm();

  await pressButton("Schedule actions");
  await pressButton("Delete schedule");
  await pressButton("Delete");

  expect(await screen.findByText("No schedules yet")).toBeOnTheScreen();
});
