import { buildMember } from "./records";
import { advanceAppTime, renderApp } from "./render-app";

export const MANAGER = buildMember({ name: "Miguel Santos", role: "manager" });
export const AMARA = buildMember({ name: "Amara Obi" });
export const DEV = buildMember({ name: "Dev Kapoor" });

/** Returns a closed session of Amara's, from 09:00 to 17:30 on `date`. */
export function buildSession({ date = "2027-03-01", ...fields } = {}) {
  const checkInAt = `${date}T09:00:00Z`;
  const checkOutAt = `${date}T17:30:00Z`;
  return {
    id: crypto.randomUUID(),
    memberId: AMARA.id,
    date,
    status: "closed",
    enteredAt: checkInAt,
    receivedAt: checkInAt,
    checkInAt,
    checkInLat: 40.7,
    checkInLng: -73.95,
    checkInAccuracyM: 12,
    checkInMocked: false,
    checkOutAt,
    checkOutLat: null,
    checkOutLng: null,
    checkOutReceivedAt: checkOutAt,
    reportedCheckOutAt: checkOutAt,
    history: [],
    ...fields,
  };
}

/** Opens `route` at 20:00 on Monday, 1 March, as a manager unless `member` is given. */
export async function renderAttendance(route, sessions, { member = MANAGER, handlers = {} } = {}) {
  const app = await renderApp({
    route,
    member,
    now: "2027-03-01T20:00:00Z",
    records: { members: member === MANAGER ? [AMARA, DEV] : [], attendance: sessions },
    handlers: {
      "GET /live-positions": { items: [] },
      "GET /trails": { segments: [], distanceKm: 0 },
      ...handlers,
    },
  });
  await advanceAppTime(1);
  return app;
}
