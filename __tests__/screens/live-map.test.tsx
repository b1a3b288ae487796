import { fireEvent, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildClient } from "@/__tests__/support/client-records";
import { DEFAULT_TIME } from "@/__tests__/support/records";
import { buildVisit } from "@/__tests__/support/visit-records";
import { unavailableMap } from "@/dev/fakes/map";

import { AMARA, buildPosition, DEV, MINUTE_MS, renderLiveMap } from "../support/live-map";
import { pressElement } from "../support/user-actions";

async function openCard(name) {
  await pressElement(screen.getByText(name));
  return within(screen.getByLabelText(`Details of ${name}`));
}

describe("the list", () => {
  test("counts the reps in each chip", async () => {
    await renderLiveMap();

    for (const name of ["On duty 2", "No recent update 1", "Off duty 1"]) {
      expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
    }
  });

  test("shows only the reps who are not checked in under Off duty", async () => {
    await renderLiveMap();

    await pressElement(screen.getByRole("radio", { name: "Off duty 1" }));

    expect(screen.getByText("Léna Meyer")).toBeOnTheScreen();
    expect(screen.queryByText("Amara Obi")).toBeNull();
  });

  test("finds an off-duty rep by a search without accents", async () => {
    await renderLiveMap();

    fireEvent.changeText(screen.getByLabelText("Find a rep"), "lena");

    expect(screen.getByText("Léna Meyer")).toBeOnTheScreen();
    expect(screen.queryByText("Amara Obi")).toBeNull();
  });

  test("offers to clear a search with no match", async () => {
    await renderLiveMap();
    fireEvent.changeText(screen.getByLabelText("Find a rep"), "zed");

    await pressElement(screen.getByText("Show all reps"));

    expect(screen.getByText("Amara Obi")).toBeOnTheScreen();
  });

  test("leads a new company to sharing its invite code", async () => {
    const { adapters, company } = await renderLiveMap({ members: [], positions: [] });

    await pressElement(screen.getByText("Share invite code"));

    expect(adapters.sharing.state.getState().texts).toEqual([
      expect.stringContaining(company.inviteCode),
    ]);
  });

  test("recovers with Retry after a failed load", async () => {
    const { server } = await renderLiveMap({
      prepare: ({ server }) => server.injectFault("GET /live-positions", { type: "dropRequest" }),
    });
    server.clearFaults();

    await pressElement(screen.getByText("Retry"));

    expect(screen.getByText("Amara Obi")).toBeOnTheScreen();
  });
});

describe("the rep card", () => {
  test("opens from a pin with the last update, battery and route distance", async () => {
    await renderLiveMap({ trail: { segments: [], distanceKm: 11.42 } });

    await pressElement(screen.getByLabelText(/^Pin of Dev Kapoor/));

    const card = within(screen.getByLabelText("Details of Dev Kapoor"));
    for (const text of ["Updated 10 min ago", "68%", "11.4 km"]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  test("draws a trail with a gap as two lines", async () => {
    const segments = [40.6, 40.65].map((lat) => ({
      points: [lat, lat + 0.01].map((pointLat) => ({ lat: pointLat, lng: -73.95 })),
    }));
    await renderLiveMap({ trail: { segments, distanceKm: 2.2 } });

    await openCard("Amara Obi");

    expect(screen.getAllByTestId("map-polyline")).toHaveLength(2);
  });

  test("flags a mocked position", async () => {
    await renderLiveMap({ positions: [buildPosition(AMARA, { mocked: true })] });

    expect((await openCard("Amara Obi")).getByText("Mock location")).toBeOnTheScreen();
  });

  test("warns of a weak GPS signal", async () => {
    await renderLiveMap({ positions: [buildPosition(AMARA, { accuracyM: 150 })] });

    expect((await openCard("Amara Obi")).getByText(/^Weak GPS, within 150.m$/)).toBeOnTheScreen();
  });

  test("counts unplanned visits apart from the plan", async () => {
    const visits = [{ status: "completed" }, {}, { status: "completed", isUnplanned: true }].map(
      (fields) => buildVisit(AMARA, buildClient(), fields),
    );
    await renderLiveMap({ visits });
    const card = await openCard("Amara Obi");

    expect(card.getByText("1 of 2")).toBeOnTheScreen();
    expect(card.getByText("+1 unplanned")).toBeOnTheScreen();
  });

  test("marks a started visit on the route", async () => {
    const start = {
      status: "in_progress",
      startAt: DEFAULT_TIME,
      startLat: 40.7,
      startLng: -73.95,
    };
    await renderLiveMap({
      visits: [buildVisit(AMARA, buildClient({ name: "Corner Basket" }), start)],
    });
    await openCard("Amara Obi");

    expect(await screen.findByLabelText("Visit to Corner Basket")).toBeOnTheScreen();
  });

  test("opens the rep's plan for today", async () => {
    await renderLiveMap();
    await pressElement((await openCard("Dev Kapoor")).getByText("Plan"));

    expect(screen).toHavePathnameWithParams(`/planner?memberId=${DEV.id}&date=2027-03-01`);
  });

  test("calls the rep", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderLiveMap();

    await pressElement((await openCard("Amara Obi")).getByLabelText("Call Amara Obi"));

    expect(openUrl).toHaveBeenCalledWith("tel:+15550102030");
  });

  test("closes when the search field is cleared", async () => {
    await renderLiveMap();
    await openCard("Amara Obi");

    await pressElement(screen.getByLabelText("Clear search"));

    expect(screen.queryByLabelText("Details of Amara Obi")).toBeNull();
  });

  test("opens from the list in a build without a map", async () => {
    await renderLiveMap({ prepare: ({ adapters }) => void (adapters.map = unavailableMap) });

    expect((await openCard("Amara Obi")).getByText("68%")).toBeOnTheScreen();
  });
});

describe("a cluster", () => {
  test("splits into pins when pressed", async () => {
    const distantRep = { ...DEV, id: crypto.randomUUID(), name: "Tom Silva" };
    const positions = [
      buildPosition(AMARA),
      buildPosition(DEV, { lat: 40.71 }),
      buildPosition(distantRep, { lat: 42 }),
    ];
    await renderLiveMap({ members: [AMARA, DEV, distantRep], positions });

    await pressElement(screen.getByLabelText("2 reps"));

    expect(screen.getByLabelText(/^Pin of Amara Obi/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Pin of Dev Kapoor/)).toBeOnTheScreen();
  });

  test("lists reps who are at the same spot", async () => {
    const positions = [buildPosition(AMARA), buildPosition(DEV, { lat: 40.7, ageMs: MINUTE_MS })];
    await renderLiveMap({ positions });

    await pressElement(screen.getByLabelText("2 reps"));
    await pressElement(within(screen.getByLabelText("2 reps here")).getByText("Dev Kapoor"));

    expect(screen.getByLabelText("Details of Dev Kapoor")).toBeOnTheScreen();
  });
});
