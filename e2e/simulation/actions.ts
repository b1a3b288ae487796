import { randomUUID } from "node:crypto";

import { capturePhotos } from "@/services/photos/photo-capture";
import { endVisit } from "@/services/visits/end-visit";
import { startVisit } from "@/services/visits/start-visit";
import type { CreatePayload, EntityName, EntityRecord, Task } from "@/types/entities";

import type { Random } from "./random";
import type { SimulatedPhone } from "./simulated-phone";

/** Text that the server's list of `entity` must contain, such as a new record's id. */
export type Evidence = { entity: EntityName; text: string; photoUrls?: string[] };

/** Resolves after the app has confirmed it, or with undefined when it was not possible. */
export type Action = (phone: SimulatedPhone, random: Random) => Promise<Evidence | undefined>;

const label = { title: "Simulated action" };
const POSITION = { lat: 40.69, lng: -73.95, accuracyM: 10, mocked: false, timestamp: 0 };

async function createRecord<E extends EntityName>(
  phone: SimulatedPhone,
  entity: E,
  payload: CreatePayload<E> & { id: string },
): Promise<Evidence> {
  const record = { ...(payload as object), comments: [] } as unknown as EntityRecord<E>;
  await phone.workspace.outbox.create({ entity, label, payload, record });
  return { entity, text: payload.id };
}

async function drawTask(phone: SimulatedPhone, random: Random): Promise<Task | undefined> {
  return random.drawElement(await phone.readRecords("tasks"));
}

const addClient: Action = (phone) =>
  createRecord(phone, "clients", { id: randomUUID(), name: "Corner Basket", type: "retailer" });

const takeOrder: Action = async (phone, random) => {
  const client = random.drawElement(await phone.readRecords("clients"));
  const product = random.drawElement(await phone.readRecords("products"));
  if (!client || !product) return undefined;
  const { id: productId, name, unitPrice, taxPct } = product;
  const lines = [{ productId, name, unitPrice, taxPct, qty: 1 + random.drawInteger(20) }];
  const payload = { id: randomUUID(), clientId: client.id, status: "submitted" as const, lines };
  return createRecord(phone, "orders", payload);
};

const checkIn: Action = async ({ workspace }) => {
  await workspace.attendance.checkIn(POSITION);
  return undefined;
};

const checkOut: Action = async (phone) => {
  const visits = await phone.readRecords("visits");
  if (!visits.some(({ status }) => status === "in_progress"))
    await phone.workspace.attendance.checkOut();
  return undefined;
};

const advanceVisit: Action = async (phone, random) => {
  const visits = await phone.readRecords("visits");
  const currentVisit = visits.find(({ status }) => status === "in_progress");
  if (currentVisit) {
    await endVisit(phone.workspace, currentVisit, { outcome: "no_order" });
    return undefined;
  }
  const client = random.drawElement(await phone.readRecords("clients"));
  const target = client && { clientId: client.id, clientName: client.name };
  const id = target && (await startVisit(phone.workspace, target, POSITION, randomUUID));
  return id ? { entity: "visits", text: id } : undefined;
};

function takePhoto({ workspace, adapters }: SimulatedPhone): Promise<string[]> {
  return capturePhotos(workspace, "simulation", adapters.camera.takePhoto);
}

const fileReport: Action = async (phone) => {
  const photoUrls = [...(await takePhoto(phone)), ...(await takePhoto(phone))];
  const payload = { id: randomUUID(), type: "market" as const, text: "New display", photoUrls };
  return { ...(await createRecord(phone, "field-reports", payload)), photoUrls };
};

const addVisitPhoto: Action = async (phone, random) => {
  const visit = random.drawElement(await phone.readRecords("visits"));
  if (!visit) return undefined;
  const payload = { photoUrls: await takePhoto(phone) };
  await phone.workspace.outbox.runAction({
    entity: "visits",
    label,
    recordId: visit.id,
    path: `/visits/${visit.id}/photos`,
    payload,
    changes: [{ entity: "visits", id: visit.id, op: "update", appends: payload }],
  });
  return { entity: "visits", text: payload.photoUrls[0]!, ...payload };
};

/** Runs the location task at a new position, in the foreground or the background. */
const travel: Action = async ({ adapters: { lifecycle, location } }, random) => {
  const lat = POSITION.lat + random.drawInteger(1_000) / 1_000;
  lifecycle.setForeground(random.drawChance(0.5));
  location.state.setState({ position: { ...POSITION, lat } });
  await location.deliverSample();
  lifecycle.setForeground(true);
  return undefined;
};

const commentOnTask: Action = async (phone, random) => {
  const task = await drawTask(phone, random);
  if (!task) return undefined;
  const payload = { id: randomUUID(), text: "On my way" };
  await phone.workspace.outbox.runAction({
    entity: "tasks",
    label,
    recordId: task.id,
    path: `/tasks/${task.id}/comments`,
    payload,
    changes: [{ entity: "tasks", id: task.id, op: "update", appends: { comments: [payload] } }],
  });
  return { entity: "tasks", text: payload.id };
};

const completeTask: Action = async (phone, random) => {
  const record = await drawTask(phone, random);
  const payload = { status: "done" as const };
  if (record) await phone.workspace.outbox.update({ entity: "tasks", label, record, payload });
  return undefined;
};

export const REP_ACTIONS = [
  addClient,
  takeOrder,
  checkIn,
  checkIn,
  checkOut,
  advanceVisit,
  advanceVisit,
  addVisitPhoto,
  fileReport,
  travel,
  travel,
  commentOnTask,
  completeTask,
];

export function createManagerActions(repIds: string[]): Action[] {
  const assignedTasks: { id: string; revision: number }[] = [];

  const assignTask: Action = async (phone, random) => {
    const id = randomUUID();
    const assigneeId = random.drawElement(repIds)!;
    const due = new Date().toISOString();
    const evidence = await createRecord(phone, "tasks", { id, title: "Call", assigneeId, due });
    assignedTasks.push({ id, revision: 0 });
    return evidence;
  };

  const changeTask: Action = async (phone, random) => {
    const record = random.drawElement(assignedTasks);
    const payload = random.drawChance(0.7)
      ? { assigneeId: random.drawElement(repIds)! }
      : { status: "cancelled" as const };
    if (record) await phone.workspace.outbox.update({ entity: "tasks", label, record, payload });
    return undefined;
  };

  return [assignTask, changeTask, addClient];
}
