import { createClient, createProduct } from "../support/clients";
import type { TestCompany, TestUser } from "../support/company";
import { type Action, createManagerActions, type Evidence, REP_ACTIONS } from "./actions";
import { countLostPings, findDivergentEntities, findLostActions, findLostPhotos } from "./checks";
import { changePhoneClocks, restorePhoneClocks } from "./faults";
import { createRandom, type Random } from "./random";
import { SimulatedPhone } from "./simulated-phone";

const STEP_COUNT = 120;
/** A rep changed the status of a task that the manager had given to a colleague meanwhile. */
const EXPECTED_REFUSAL = "task_reassigned";

/** `freshPhone` signs in at the end, for a download to compare `phone` with. */
type Actor = { phone: SimulatedPhone; freshPhone: SimulatedPhone; actions: Action[] };

export interface SimulationResult {
  /** How much the phones confirmed. */
  counts: { actions: number; photos: number; pings: number };
  violations: {
    lostActions: Evidence[];
    lostPhotos: string[];
    lostPingCount: number;
    /** The items that are left failed, apart from those that a valid action can meet. */
    unexpectedFailures: string[];
    divergentEntities: string[];
  };
}

/** Returns the evidence of each action that a phone confirmed. */
async function runSteps(actors: Actor[], random: Random): Promise<Evidence[]> {
  const confirmed: Evidence[] = [];
  actors.forEach(({ phone }) => phone.setFaultsEnabled(true));
  for (let step = 0; step < STEP_COUNT; step++) {
    const { phone, actions } = random.drawElement(actors)!;
    if (random.drawChance(0.15)) phone.adapters.network.setAirplaneMode(random.drawChance(0.4));
    if (random.drawChance(0.05)) changePhoneClocks(random);
    const evidence = await phone.runAction(() => random.drawElement(actions)!(phone, random));
    if (evidence) confirmed.push(evidence);
    if (random.drawChance(0.5)) await phone.runAction(() => phone.workspace.synchronize());
  }
  restorePhoneClocks();
  return confirmed;
}

async function checkOutcome(
  admin: TestUser,
  actors: Actor[],
  confirmed: Evidence[],
): Promise<SimulationResult> {
  const remainingItems = actors.flatMap(({ phone }) => phone.workspace.queue.items);
  const photoUrls = confirmed.flatMap((evidence) => evidence.photoUrls ?? []);
  const counts = { actions: confirmed.length, photos: photoUrls.length, pings: 0 };
  const violations: SimulationResult["violations"] = {
    lostActions: await findLostActions(admin, confirmed, JSON.stringify(remainingItems)),
    lostPhotos: await findLostPhotos(admin, photoUrls),
    lostPingCount: 0,
    unexpectedFailures: remainingItems.flatMap(({ isFailed, path, lastError }) =>
      isFailed && lastError?.code !== EXPECTED_REFUSAL ? [`${lastError?.code} ${path}`] : [],
    ),
    divergentEntities: [],
  };
  for (const { phone, freshPhone } of actors) {
    const { queue } = phone.workspace;
    counts.pings += phone.recordedPings.size;
    violations.lostPingCount += await countLostPings(phone);
    // Without unsent changes on top, a phone shows exactly its store.
    for (const item of queue.items.toReversed()) await queue.discard(item);
    await Promise.all([phone.workspace.synchronize(), freshPhone.signIn()]);
    violations.divergentEntities.push(...(await findDivergentEntities(phone, freshPhone)));
  }
  return { counts, violations };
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
  const actors = [manager, ...reps].map((user) => ({
    phone: new SimulatedPhone({ user, random, hasIdempotency }),
    freshPhone: new SimulatedPhone({ user, random, hasIdempotency }),
    actions: user === manager ? managerActions : REP_ACTIONS,
  }));
  try {
    await Promise.all(actors.map(({ phone }) => phone.signIn()));
    const confirmed = await runSteps(actors, random);
    for (const { phone } of actors) await phone.drainOutbox();
    return await checkOutcome(admin, actors, confirmed);
  } finally {
    actors.flatMap(({ phone, freshPhone }) => [phone, freshPhone]).forEach((it) => it.stop());
  }
}
