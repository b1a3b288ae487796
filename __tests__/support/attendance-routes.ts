const MOVEMENT_DEGREES = 0.002;

export const START_POSITION = { lat: 40.6872, lng: -73.9745, accuracyM: 12, mocked: false };

/** Returns the position `stepCount` steps of about 220 m north of `START_POSITION`. */
export function getPositionAfter(stepCount) {
  return { ...START_POSITION, lat: START_POSITION.lat + stepCount * MOVEMENT_DEGREES };
}

/** Stores a session as the server would derive it for a company on UTC. */
export function putSession(server, fields) {
  return server.records.put("attendance", {
    id: crypto.randomUUID(),
    date: fields.checkInAt.slice(0, 10),
    status: fields.checkOutAt ? "closed" : "open",
    enteredAt: fields.checkInAt,
    receivedAt: fields.checkInAt,
    checkInLat: START_POSITION.lat,
    checkInLng: START_POSITION.lng,
    checkInAccuracyM: START_POSITION.accuracyM,
    checkInMocked: false,
    checkOutAt: null,
    checkOutLat: null,
    checkOutLng: null,
    checkOutReceivedAt: null,
    reportedCheckOutAt: null,
    correctionNote: null,
    history: [],
    ...fields,
  });
}

/** Gives a fault server the attendance endpoints. Returns the pings that it accepts. */
export function addAttendanceRoutes(server, memberId) {
  const acceptedPings = [];
  server.addRoute("POST /attendance", ({ body }) => ({
    status: 201,
    body: putSession(server, { memberId, ...body }),
  }));
  server.addRoute("PATCH /attendance/*", ({ path, body }) => ({
    status: 200,
    body: server.records.put("attendance", { id: path.split("/")[2], status: "closed", ...body }),
  }));
  server.addRoute("POST /pings", ({ body }) => {
    acceptedPings.push(...body.pings);
    return { status: 200, body: { acceptedCount: body.pings.length, discardedCount: 0 } };
  });
  server.addRoute("GET /trails", () => ({ status: 200, body: { segments: [], distanceKm: 0 } }));
  return acceptedPings;
}
