import { act } from "expo-router/testing-library";

import { addAttendanceRoutes, putSession } from "./attendance-routes";
import { buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";

/** Renders the app for a member who has `sessions`, with the fake location in `location`. */
export async function renderWithAttendance({
  role = "rep",
  sessions = [],
  location = { permission: "precise" },
  distanceKm = 0,
  ...options
} = {}) {
  const member = buildMember({ role });
  const app = await renderApp({
    ...options,
    member,
    prepare({ server, adapters }) {
      addAttendanceRoutes(server, member.id);
      server.addRoute("GET /trails", () => ({ status: 200, body: { segments: [], distanceKm } }));
      sessions.forEach((session) => putSession(server, { memberId: member.id, ...session }));
      adapters.location.state.setState(location);
    },
  });
  await advanceAppTime();
  return {
    ...app,
    listServerSessions: () => app.server.records.list("attendance"),
    setLocationState: (changes) => act(() => app.adapters.location.state.setState(changes)),
  };
}
