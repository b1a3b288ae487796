import { fireEvent, screen } from "expo-router/testing-library";

import { buildPlannedVisit } from "@/utils/visits";

import { addAttendanceRoutes, putSession, START_POSITION } from "./attendance-routes";
import { buildClient } from "./client-records";
import { buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";
import { pressButton } from "./user-actions";
import { buildVisit } from "./visit-records";

const METERS_PER_DEGREE = 111_320;

export const IN_PROGRESS = {
  status: "in_progress",
  startAt: "2027-03-01T08:30:00.000Z",
  startLat: START_POSITION.lat,
  startLng: START_POSITION.lng,
  startAccuracyM: 12,
  startDistanceM: 40,
  isOffSite: false,
};

export const COMPLETED = {
  ...IN_PROGRESS,
  status: "completed",
  endAt: "2027-03-01T08:50:00.000Z",
  outcome: "ordered",
};

function addVisitRoutes(server, memberId) {
  const putVisit = (fields) => server.records.put("visits", fields);
  const getId = (path) => path.split("/")[2];
  const toStartFields = (start) => start && { ...IN_PROGRESS, startAt: start.at };
  server.addRoute("POST /visits", ({ body: { start, ...body } }) => {
    const fields = { ...body, ...toStartFields(start), memberId, plannedDate: "2027-03-01" };
    const clientName = server.records.get("clients", body.clientId).name;
    const record = buildPlannedVisit({ ...fields, clientName, isUnplanned: true });
    return { status: 201, body: putVisit(record) };
  });
  server.addRoute("PATCH /visits/*", ({ path, body: { start, ...body } }) => ({
    status: 200,
    body: putVisit({ id: getId(path), ...body, ...toStartFields(start) }),
  }));
  server.addRoute("POST /visits/*/end", ({ path, body: { endAt, outcome } }) => ({
    status: 200,
    body: { visits: [putVisit({ id: getId(path), status: "completed", endAt, outcome })] },
  }));
  server.addRoute("POST /visits/reorder", ({ body }) => ({
    status: 200,
    body: { visits: body.visitIds.map((id, index) => putVisit({ id, sequence: index + 1 })) },
  }));
}

/**
 * Renders the app for a rep, or for their manager. Each of `stops` has a client's `name`, its
 * `distanceM` north of the phone, and other fields of the `client` and the `visit`.
 * `isDetailOpen` starts on the first visit's screen.
 */
export async function renderVisits({
  stops = [],
  clients: otherClients = [],
  isCheckedIn = true,
  isDetailOpen = false,
  isManager = false,
  ...options
} = {}) {
  const rep = buildMember({ role: "rep", name: "Ravi Rep" });
  const member = isManager ? buildMember({ role: "manager" }) : rep;
  const clients = stops.map(({ name, distanceM = 40, client }) => {
    const lat = START_POSITION.lat + distanceM / METERS_PER_DEGREE;
    return buildClient({ name, lat, lng: START_POSITION.lng, ...client });
  });
  const visits = stops.map(({ visit }, index) =>
    buildVisit(rep, clients[index], { sequence: index + 1, ...visit }),
  );
  const app = await renderApp({
    route: isDetailOpen ? `/visits/${visits[0].id}` : "/today",
    ...options,
    member,
    records: { members: [rep], clients: [...clients, ...otherClients], visits },
    prepare({ server, adapters }) {
      addAttendanceRoutes(server, member.id);
      addVisitRoutes(server, member.id);
      if (isCheckedIn) putSession(server, { memberId: rep.id, checkInAt: "2027-03-01T08:00:00Z" });
      adapters.location.state.setState({ permission: "precise", position: START_POSITION });
    },
  });
  await advanceAppTime(10);
  return { ...app, clients, visits, listServerVisits: () => app.server.records.list("visits") };
}

/** Completes the open End visit sheet. */
export async function saveOutcome(name) {
  fireEvent.press(screen.getByRole("radio", { name }));
  await pressButton("Save outcome");
}
