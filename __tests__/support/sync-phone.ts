import { createFakeAdapters } from "@/dev/fakes";
import { createMemoryStorage } from "@/dev/fakes/memory-storage";
import { FaultServer } from "@/dev/fault-server";
import { createAppServices } from "@/services/app-services";

export function createIdentity(name = "Amara") {
  const companyId = "00000000-0000-4000-8000-000000000001";
  return {
    account: { id: crypto.randomUUID(), name, email: `${name}@example.com` },
    member: { id: crypto.randomUUID(), companyId, name, role: "rep" },
    company: { id: companyId, timezone: "UTC", utcOffsets: [] },
  };
}

/** Lets pending promises and `durationMs` of fake time pass. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < 20; turn++) await new Promise((resolve) => setImmediate(resolve));
}

/** Lets every backoff of one item elapse. */
export async function exhaustAttempts() {
  for (let second = 0; second < 25; second++) await advanceTime(1_000);
}

/** Runs the app's real services, without screens, against a fault server. */
export async function startPhone({ identity = createIdentity() } = {}) {
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "nextTick"],
    now: new Date("2027-03-01T09:00Z"),
  });
  const server = new FaultServer(identity);
  const stores = {};
  const openStorage = (name) => (stores[name] ??= createMemoryStorage());

  const phone = {
    server,
    identity,
    adapters: undefined,
    services: undefined,
    get session() {
      return phone.services.session;
    },
    get workspace() {
      return phone.session.workspace;
    },
    get items() {
      return phone.workspace.queue.items;
    },
    async launch({ isOffline = false } = {}) {
      await phone.services?.session.workspace?.close();
      phone.adapters = createFakeAdapters({ fetch: server.fetch, openStorage });
      phone.adapters.network.setAirplaneMode(isOffline);
      phone.services = createAppServices(phone.adapters);
      await advanceTime();
    },
    async signIn() {
      await phone.session.start(server.issueTokens());
      await advanceTime();
    },
    async setOffline(isOffline) {
      phone.adapters.network.setAirplaneMode(isOffline);
      await advanceTime();
    },
    async synchronize() {
      await phone.workspace.synchronize();
      await advanceTime();
    },
    async create(entity, fields = {}, options = {}) {
      const record = { id: crypto.randomUUID(), ...fields };
      const label = { title: entity };
      await phone.workspace.outbox.create({ entity, payload: record, record, label, ...options });
      await advanceTime();
      return { ...record, revision: 0 };
    },
    async update(entity, record, payload, options = {}) {
      const label = { title: entity };
      await phone.workspace.outbox.update({ entity, record, payload, label, ...options });
      await advanceTime();
    },
    async read(entity) {
      await phone.workspace.records.load(entity);
      return phone.workspace.records.getSnapshot(entity).records;
    },
  };
  await phone.launch();
  await phone.signIn();
  return phone;
}
