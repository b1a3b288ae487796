import { act } from "@testing-library/react-native";

import { buildMember, DEFAULT_TIME } from "./records";
import { advanceAppTime, renderApp } from "./render-app";

export const MINUTE_MS = 60_000;

export const AMARA = buildMember({ name: "Amara Obi", phone: "+1 (555) 010-2030" });
export const DEV = buildMember({ name: "Dev Kapoor" });
export const LENA = buildMember({ name: "Léna Meyer" });

/** Returns a position that is `ageMs` old when the app starts. */
export function buildPosition(member, { ageMs = 0, ...fields } = {}) {
  return {
    memberId: member.id,
    attendanceId: `session-of-${member.id}`,
    checkInAt: "2027-03-01T07:00:00Z",
    at: new Date(Date.parse(DEFAULT_TIME) - ageMs).toISOString(),
    lat: member === AMARA ? 40.7 : 40.8,
    lng: -73.95,
    accuracyM: 12,
    battery: 68,
    mocked: false,
    ...fields,
  };
}

/** Opens the Live Map as a manager. By default Amara and Dev are on duty, and Léna is not. */
export async function renderLiveMap({
  members = [AMARA, DEV, LENA],
  positions = [buildPosition(AMARA), buildPosition(DEV, { ageMs: 10 * MINUTE_MS })],
  trail = { segments: [], distanceKm: 0 },
  visits = [],
  prepare = undefined,
} = {}) {
  const app = await renderApp({
    route: "/live-map",
    member: buildMember({ name: "Miguel Santos", role: "manager" }),
    records: { members, visits },
    handlers: { "GET /live-positions": { items: positions }, "GET /trails": trail },
    prepare,
  });
  await advanceAppTime(200);

  async function pushEvent(event) {
    const socket = app.adapters.network.sockets.at(-1);
    act(() => socket.receiveMessage(event));
    await advanceAppTime(1);
  }

  function setServerPositions(items) {
    app.server.addRoute("GET /live-positions", () => ({ status: 200, body: { items } }));
  }

  return { ...app, pushEvent, setServerPositions };
}
