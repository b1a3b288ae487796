import { act, fireEvent, screen } from "@testing-library/react-native";

import { fakeMap } from "@/dev/fakes/map";

import { AMARA, buildPosition, DEV, LENA, MINUTE_MS, renderLiveMap } from "../support/live-map";
import { advanceAppTime } from "../support/render-app";

const POLL_INTERVAL_MS = 30_000;
const MOVED_POSITION = buildPosition(AMARA, { ageMs: -1000, lat: 40.72 });

/** Records the props of each render that the app asks of a marker. */
const recordMarkerRender = jest.fn();

function RecordingMarker(props) {
  recordMarkerRender(props);
  return <fakeMap.Marker {...props} />;
}

function renderRecordedMap(options = {}) {
  const map = { ...fakeMap, Marker: RecordingMarker };
  return renderLiveMap({ ...options, prepare: ({ adapters }) => void (adapters.map = map) });
}

function getPinLat(member) {
  const renders = recordMarkerRender.mock.calls.map(([props]) => props);
  return renders.findLast((props) => props.accessibilityLabel.includes(member.name)).lat;
}

test("a pushed position moves the pin", async () => {
  const { pushEvent } = await renderRecordedMap();

  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });

  expect(getPinLat(AMARA)).toBe(40.72);
});

test("one moving pin renders one marker", async () => {
  const members = Array.from({ length: 8 }, (_, index) => ({ ...DEV, id: `rep-${index}` }));
  // Two reps share each spot, so the map holds clusters as well as single pins.
  const positions = members.map((member, index) =>
    buildPosition(member, { lat: 41 + Math.floor(index / 2) * 0.2 }),
  );
  const { pushEvent } = await renderRecordedMap({
    members: [AMARA, LENA, ...members],
    positions: [buildPosition(AMARA), buildPosition(LENA, { lat: 42 }), ...positions],
  });
  expect(screen.getAllByLabelText(/^Pin of|^2 reps$/)).toHaveLength(6);
  recordMarkerRender.mockClear();

  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });

  expect(recordMarkerRender.mock.calls).toMatchObject([[{ lat: 40.72 }]]);
});

test("an older pushed position does not replace a newer one", async () => {
  const { pushEvent } = await renderRecordedMap();
  const olderPosition = buildPosition(AMARA, { ageMs: -500, lat: 40.71 });

  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });
  await pushEvent({ type: "positions", positions: [olderPosition] });

  expect(getPinLat(AMARA)).toBe(40.72);
});

test("an older fetched position does not replace a newer pushed one", async () => {
  const { pushEvent } = await renderRecordedMap();

  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });
  await pushEvent({ type: "changed", entities: ["attendance"] });

  expect(getPinLat(AMARA)).toBe(40.72);
});

test("positions are polled while the socket is down", async () => {
  const { setServerPositions } = await renderRecordedMap();
  setServerPositions([MOVED_POSITION]);

  await advanceAppTime(POLL_INTERVAL_MS + 1);

  expect(getPinLat(AMARA)).toBe(40.72);
});

test("a check-out removes the pin, also after a pushed position", async () => {
  const { pushEvent, setServerPositions } = await renderLiveMap();
  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });
  setServerPositions([]);

  await pushEvent({ type: "changed", entities: ["attendance"] });

  expect(screen.queryByLabelText(/^Pin of/)).toBeNull();
});

test("a pushed position extends the selected rep's route", async () => {
  const { server, pushEvent } = await renderLiveMap();
  fireEvent.press(screen.getByText("Amara Obi"));
  await advanceAppTime(1);
  server.addRoute("GET /trails", () => ({ status: 200, body: { segments: [], distanceKm: 2.2 } }));

  await pushEvent({ type: "positions", positions: [MOVED_POSITION] });
  await advanceAppTime(1);

  expect(screen.getByText("2.2 km")).toBeOnTheScreen();
});

test("a pin ages without new data", async () => {
  await renderLiveMap({ positions: [buildPosition(AMARA, { ageMs: 4.9 * MINUTE_MS })] });
  expect(screen.getByLabelText("Pin of Amara Obi, up to date")).toBeOnTheScreen();

  await advanceAppTime(15_000);

  expect(screen.getByLabelText("Pin of Amara Obi, no update for over 5 minutes")).toBeOnTheScreen();
});

test("offline, the map keeps its pins and gives their age", async () => {
  const { adapters } = await renderLiveMap();

  act(() => adapters.network.setAirplaneMode(true));
  await advanceAppTime(3.5 * MINUTE_MS);

  expect(screen.getByText("Offline. Updated 3 min ago")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Pin of/)).toHaveLength(2);
});
