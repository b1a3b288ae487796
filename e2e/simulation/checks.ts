import { isDeepStrictEqual } from "node:util";

import type { BaseRecord, EntityName, Page } from "@/types/entities";
import { getPhotoId } from "@/utils/photo-url";

import { requireData } from "../support/api";
import type { TestUser } from "../support/company";
import type { Evidence } from "./actions";
import { getRealTime } from "./faults";
import type { SimulatedPhone } from "./simulated-phone";

const ENTITIES: EntityName[] = [
  "attendance",
  "clients",
  "field-reports",
  "orders",
  "tasks",
  "visits",
];

async function fetchAllAsText(admin: TestUser, entity: EntityName): Promise<string> {
  const params = { query: { limit: 200 } };
  const page = await requireData(admin.api.GET(`/${entity}` as "/clients", { params }));
  return JSON.stringify((page as Page<BaseRecord>).items);
}

/** Returns the `confirmed` actions that are neither on the server nor in `outboxText`. */
export async function findLostActions(
  admin: TestUser,
  confirmed: Evidence[],
  outboxText: string,
): Promise<Evidence[]> {
  const textsOnServer = await Promise.all(ENTITIES.map((entity) => fetchAllAsText(admin, entity)));
  const keptText = textsOnServer.join() + outboxText;
  return confirmed.filter(({ text }) => !keptText.includes(text));
}

/** Returns the `photoUrls` that cannot be downloaded. */
export async function findLostPhotos(admin: TestUser, photoUrls: string[]): Promise<string[]> {
  const lostUrls: string[] = [];
  for (const url of photoUrls) {
    const params = { path: { id: getPhotoId(url) } };
    const { response } = await admin.api.GET("/media/{id}", { params, parseAs: "blob" });
    if (!response.ok) lostUrls.push(url);
  }
  return lostUrls;
}

/** Sends the phone's pings again. The server accepts only those that it does not have. */
export async function countLostPings(phone: SimulatedPhone): Promise<number> {
  const { api, queue } = phone.workspace;
  const pings = [...phone.recordedPings.values()]
    // The server gives a ping from the future its time of arrival, so a repeat would be new.
    .filter(({ timestamp }) => timestamp <= getRealTime())
    .map(({ attendanceId, timestamp, lat, lng, accuracyM }) => ({
      attendanceId: queue.resolveRecordId(attendanceId),
      at: new Date(timestamp).toISOString(),
      lat,
      lng,
      accuracyM,
    }));
  return (await requireData(api.POST("/pings", { body: { pings } }))).acceptedCount;
}

/** Returns the entities whose records on `phone` differ from those on `freshPhone`. */
export async function findDivergentEntities(
  phone: SimulatedPhone,
  freshPhone: SimulatedPhone,
): Promise<string[]> {
  const divergentEntities: string[] = [];
  for (const entity of ENTITIES) {
    const [stored, expected] = await Promise.all(
      [phone, freshPhone].map(
        async (it) => new Map((await it.readRecords(entity)).map((record) => [record.id, record])),
      ),
    );
    if (!isDeepStrictEqual(stored, expected)) divergentEntities.push(entity);
  }
  return divergentEntities;
}
