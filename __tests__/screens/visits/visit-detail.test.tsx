import { act, fireEvent, screen } from "expo-router/testing-library";

import { START_POSITION } from "@/__tests__/support/attendance-routes";
import { advanceAppTime } from "@/__tests__/support/render-app";
import {
  COMPLETED,
  IN_PROGRESS,
  renderVisits,
  saveOutcome,
} from "@/__tests__/support/render-visits";
import { fillFields, pressButton } from "@/__tests__/support/user-actions";

function renderDetail({ visit = IN_PROGRESS, client = {}, isManager = false } = {}) {
  return renderVisits({
    stops: [{ name: "Shop A", visit, client }],
    isDetailOpen: true,
    isManager,
  });
}

describe("notes", () => {
  test("many keystrokes become one request after a pause", async () => {
    const { server } = await renderDetail();

    for (const text of ["C", "Cool", "Cooler moved"]) await fillFields({ Notes: text });
    await advanceAppTime(10_000);

    expect(server.listRequests("PATCH /visits/*")).toMatchObject([
      { body: { notes: "Cooler moved" } },
    ]);
  });

  test("each keystroke is in storage before it is sent", async () => {
    const { adapters } = await renderDetail();

    await fillFields({ Notes: "Cooler moved" });

    const entries = await adapters.storage.multiGet(await adapters.storage.getAllKeys());
    expect(JSON.stringify(entries)).toContain("Cooler moved");
  });

  test("Saved does not show before storage has the text", async () => {
    await renderDetail();

    fireEvent.changeText(screen.getByLabelText("Notes"), "Cooler moved");
    expect(screen.queryByText("Saved")).not.toBeOnTheScreen();

    await advanceAppTime();
    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });

  test("leaving the screen sends them", async () => {
    const { listServerVisits } = await renderDetail();
    await fillFields({ Notes: "Cooler moved" });

    await pressButton("Back");

    expect(listServerVisits()).toMatchObject([{ notes: "Cooler moved" }]);
  });

  test("a storage failure replaces Saved and keeps the text", async () => {
    const { adapters } = await renderDetail();
    adapters.storage.setWriteError(new Error("Disk full"));

    await fillFields({ Notes: "Cooler moved" });

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Cooler moved");
  });
});

describe("ending", () => {
  test("requires an outcome", async () => {
    await renderDetail();

    await pressButton("End visit");
    await pressButton("Save outcome");

    expect(screen.getByText("Choose how the visit went")).toBeOnTheScreen();
  });

  test("Rescheduled requires a date", async () => {
    await renderDetail();

    await pressButton("End visit");
    await saveOutcome("Rescheduled");

    expect(screen.getByText("Choose the day of the new visit")).toBeOnTheScreen();
  });

  test("Rescheduled plans the new visit, also offline", async () => {
    const { adapters } = await renderDetail();
    await act(() => adapters.network.setAirplaneMode(true));

    await pressButton("End visit");
    fireEvent.press(screen.getByRole("radio", { name: "Rescheduled" }));
    await pressButton(/^New visit on/);
    await fillFields({ "YYYY-MM-DD": "2027-03-02" });
    await pressButton("Done");
    await pressButton("Save outcome");

    expect(screen.getByRole("button", { name: "Tomorrow" })).toHaveTextContent(/1 visit · Shop A/);
  });
});

test("a photo shows at once while offline", async () => {
  const { adapters } = await renderDetail();
  await act(() => adapters.network.setAirplaneMode(true));

  await pressButton("Add photo");
  await pressButton(/Take photo/);

  expect(screen.getByRole("button", { name: "View Photo" })).toBeOnTheScreen();
});

test("a client with no pin can take the start position as its pin", async () => {
  const { server } = await renderDetail({ client: { lat: null, lng: null } });

  await pressButton("Set pin");

  const { lat, lng } = START_POSITION;
  expect(server.records.list("clients")).toMatchObject([{ lat, lng }]);
});

test("an inaccurate start position is not offered as the pin", async () => {
  await renderDetail({
    visit: { ...IN_PROGRESS, startAccuracyM: 450 },
    client: { lat: null, lng: null },
  });

  expect(screen.queryByRole("button", { name: "Set pin" })).not.toBeOnTheScreen();
});

test("the client's last visit comes from its summary", async () => {
  const startAt = "2027-02-22T10:00:00.000Z";
  const lastVisit = {
    id: crypto.randomUUID(),
    plannedDate: "2027-02-22",
    startAt,
    outcome: "closed",
  };

  await renderDetail({ client: { summary: { lastVisit } } });

  expect(screen.getByText(/^Last visit .*22/)).toBeOnTheScreen();
});

describe("a manager", () => {
  test("reads the notes and has none of the rep's actions", async () => {
    await renderDetail({ visit: { ...IN_PROGRESS, notes: "Cooler moved" }, isManager: true });

    expect(screen.getByText("Cooler moved")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /End visit|Add photo/ })).not.toBeOnTheScreen();
  });

  test("sees that a location is unverified", async () => {
    const visit = { ...IN_PROGRESS, isOffSite: null, startDistanceM: null };

    await renderDetail({ visit, isManager: true });

    expect(screen.getByText(/location unverified$/)).toBeOnTheScreen();
  });

  test("sees a mocked location", async () => {
    await renderDetail({ visit: { ...IN_PROGRESS, startMocked: true }, isManager: true });

    expect(screen.getByText("Mock location")).toBeOnTheScreen();
  });

  test("sees both times only for what arrived over an hour late", async () => {
    const arrivals = {
      startReceivedAt: "2027-03-01T09:45:00Z",
      endReceivedAt: "2027-03-01T09:45:00Z",
    };

    await renderDetail({ visit: { ...COMPLETED, ...arrivals }, isManager: true });

    expect(screen.getByText(/^Started 0?8:30.*, received .*9:45/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Ended .*, received/)).not.toBeOnTheScreen();
  });
});
