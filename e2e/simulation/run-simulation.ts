import { isDeepStrictEqual } from "node:util";

import type { BaseRecord, EntityName, Page } from "@/types/entities";

import { requireData } from "../support/api";
import { createClient, createProduct } from "../support/clients";
import type { TestCompany, TestUser } from "../support/company";
import { createManagerActions, type Evidence, REP_ACTIONS } from "./actions";
import { changePhoneClocks, restorePhoneClocks } from "./faults";
import { createRandom } from "./random";
import { SimulatedPhone } from "./simulated-phone";

const STEP_COUNT = 120;
/** A rep changed the status of a task that the manager had given to a colleague meanwhile. */
const EXPECTED_REFUSAL = "task_reassigned";
const ENTITIES: EntityName[] = ["attendance", "clients", "orders", "tasks", "visits"];

export interface SimulationResult {
  confirmedCount: number;
  /** Confirmed actions that are neither on the server nor in an outbox. */
  lostActions: Evidence[];
  /** The items that are left failed, apart from those that a valid action can meet. */
  unexpectedFailures: string[];
  /** The entities whose records on a phone differ from a fresh download. */
  divergentEntities: string[];
}

async function fetchAllAsText(admin: TestUser, entity: EntityName): Promise<string> {
  const params = { query: { limit: 200 } };
  const page = await requireData(admin.api.GET(`/${entity}` as "/clients", { params }));
  return JSON.stringify((page as Page<BaseRecord>).items);
}

async function findDivergentEntities(
  phone: SimulatedPhone,
  freshPhone: SimulatedPhone,
): Promise<string[]> {
  const divergentEntities: string[] = [];
  for (const entity of ENTITIES) {
    const [stored, expected] = await Promise.all(
      [phone, freshPhone].map(
        async (it) => new Map((await it.readRecords(entity)).map((r) => [r.id, r])),
      ),
    );
    if (!isDeepStrictEqual(stored, expected)) divergentEntities.push(entity);
  }
  return divergentEntities;
}

/** The seed fixes the random draws. The timing of the real server still varies between runs. */
export async function runSimulation(
  company: TestCompany,
  { seed, hasIdempotency = true }: { seed: number; hasIdempotency?: boolean },
): Promise<SimulationResult> {
  const { admin, manager, rep } = company;
  const random = createRandom(seed);
  const reps = [rep, await company.addMember("Dev Kapoor", { managerId: manager.member.id })];
  await Promise.all([createClient(admin), createProduct(admin)]);
  const managerActions = createManagerActions(reps.map(({ member }) => member.id));
  const createPhone = (user: TestUser): SimulatedPhone =>
    new SimulatedPhone({ user, random, hasIdempotency });
  const players = [manager, ...reps].map((user) => ({
    phone: createPhone(user),
    freshPhone: createPhone(user),
    actions: user === manager ? managerActions : REP_ACTIONS,
  }));
  await Promise.all(players.map(({ phone }) => phone.signIn()));
  players.forEach(({ phone }) => phone.setFaultsEnabled(true));

  const confirmed: Evidence[] = [];
  for (let step = 0; step < STEP_COUNT; step++) {
    const { phone, actions } = random.drawElement(players)!;
    if (random.drawChance(0.15)) phone.adapters.network.setAirplaneMode(random.drawChance(0.4));
    if (random.drawChance(0.05)) changePhoneClocks(random);
    const evidence = await phone.runAction(() => random.drawElement(actions)!(phone, random));
    if (evidence) confirmed.push(evidence);
    if (random.drawChance(0.5)) await phone.runAction(() => phone.workspace.synchronize());
  }

  restorePhoneClocks();
  for (const { phone } of players) await phone.drainOutbox();
  const remainingItems = players.flatMap(({ phone }) => phone.workspace.queue.items);
  const textsOnServer = await Promise.all(ENTITIES.map((entity) => fetchAllAsText(admin, entity)));
  const keptText = textsOnServer.join() + JSON.stringify(remainingItems);

  const divergentEntities: string[] = [];
  for (const { phone, freshPhone } of players) {
    // Without unsent changes on top, a phone shows exactly its store.
    for (const item of phone.workspace.queue.items.toReversed())
      await phone.workspace.queue.discard(item);
    await Promise.all([phone.workspace.synchronize(), freshPhone.signIn()]);
    divergentEntities.push(...(await findDivergentEntities(phone, freshPhone)));
    [phone, freshPhone].forEach((it) => it.stop());
  }
  return {
    confirmedCount: confirmed.length,
    lostActions: confirmed.filter(({ text }) => !keptText.includes(text)),
    unexpectedFailures: remainingItems.flatMap(({ isFailed, path, lastError }) =>
      isFailed && lastError?.code !== EXPECTED_REFUSAL ? [`${lastError?.code} ${path}`] : [],
    ),
    divergentEntities,
  };
}
