import { screen, within } from "@testing-library/react-native";

import { AMARA, buildSession, DEV, MANAGER, renderAttendance } from "../support/attendance-board";
import { pressElement } from "../support/user-actions";

function getRow(name) {
  return within(screen.getByRole("button", { name: new RegExp(name) }));
}

describe("the board", () => {
  test("shows a rep's times, hours and status", async () => {
    await renderAttendance("/attendance", [buildSession()]);

    for (const text of [/^0?9:00.* to (17|5):30/, "8.50 h", "Checked out"]) {
      expect(getRow("Amara Obi").getByText(text)).toBeOnTheScreen();
    }
  });

  test("lists a rep with no session on an earlier day as absent", async () => {
    await renderAttendance("/attendance", [buildSession()]);

    await pressElement(screen.getByRole("radio", { name: /Friday/ }));

    expect(getRow("Amara Obi").getByText("Absent")).toBeOnTheScreen();
  });

  test("loads every page before it calls anyone absent", async () => {
    const pages = {
      first: { items: [buildSession()], nextCursor: "second" },
      second: { items: [buildSession({ memberId: DEV.id })], nextCursor: null },
    };
    const getPage = ({ query }) => ({ status: 200, body: pages[query.get("cursor") ?? "first"] });

    await renderAttendance("/attendance", [], { handlers: { "GET /attendance": getPage } });

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("filtered by rep, shows that rep alone with their hours on each day", async () => {
    await renderAttendance("/attendance", [buildSession({ date: "2027-02-26" })]);

    await pressElement(screen.getByRole("button", { name: "All reps" }));
    await pressElement(screen.getByRole("radio", { name: /Amara Obi/ }));

    expect(screen.getByRole("radio", { name: /Friday.*8\.50/ })).toBeOnTheScreen();
    expect(screen.queryByText("Dev Kapoor")).toBeNull();
  });

  test("offers each session of a day with several", async () => {
    const evening = buildSession({
      checkInAt: "2027-03-01T18:00:00Z",
      checkOutAt: "2027-03-01T19:00:00Z",
    });
    await renderAttendance("/attendance", [buildSession(), evening]);

    await pressElement(screen.getByText("Amara Obi"));
    await pressElement(screen.getByText(/^(18|6):00.* to (19|7):00\s?(PM)?$/));

    expect(screen.getByText("1 h 0 min")).toBeOnTheScreen();
  });

  test("is closed to reps", async () => {
    await renderAttendance("/attendance", [], { member: AMARA });

    expect(screen.queryByText("Attendance Board")).toBeNull();
  });
});

describe("the detail", () => {
  async function renderDetail(fields, options) {
    const session = buildSession(fields);
    await renderAttendance(`/attendance/${session.id}`, [session], options);
  }

  test("draws the day's route with its gaps", async () => {
    const segments = [40.6, 40.65].map((lat) => ({
      points: [lat, lat + 0.01].map((pointLat) => ({ lat: pointLat, lng: -73.95 })),
    }));

    await renderDetail({}, { handlers: { "GET /trails": { segments, distanceKm: 2.2 } } });

    expect(await screen.findAllByTestId("map-polyline")).toHaveLength(2);
    expect(screen.getByText("The day's route, with 1 gap in tracking")).toBeOnTheScreen();
  });

  test("flags a mocked check-in", async () => {
    await renderDetail({ checkInMocked: true });

    expect(screen.getByText("Mock location")).toBeOnTheScreen();
  });

  test("shows both times only for the entry that arrived over an hour late", async () => {
    await renderDetail({ receivedAt: "2027-03-01T11:15:00Z" });

    expect(screen.getByText(/^Entered/)).toHaveTextContent(/9:00.*received.*11:15/);
  });

  test("shows a correction's author, reason and earlier times", async () => {
    const correction = {
      correctedAt: "2027-03-01T19:00:00Z",
      correctedBy: MANAGER.id,
      note: "Stayed for the stock count",
      previousCheckInAt: "2027-03-01T09:00:00Z",
      previousCheckOutAt: "2027-03-01T11:00:00Z",
    };

    await renderDetail({ status: "corrected", history: [correction] });

    for (const text of ["Corrected by Miguel Santos", correction.note, /^Before: 0?9:00.*11:00/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows a rep their own day without the correction button", async () => {
    await renderDetail({}, { member: AMARA });

    expect(screen.getByText("8.50 h")).toBeOnTheScreen();
    expect(screen.queryByText("Correct times")).toBeNull();
  });

  test("says so when the record does not exist", async () => {
    await renderAttendance(`/attendance/${crypto.randomUUID()}`, []);

    expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  });

  test("offers a way back from a link with a malformed id", async () => {
    const refusal = { status: 422, body: { code: "validation_failed", message: "", fields: {} } };
    await renderAttendance("/attendance/42", [], {
      handlers: { "GET /attendance/*": () => refusal },
    });

    expect(await screen.findByRole("button", { name: "Go back" })).toBeOnTheScreen();
  });
});
