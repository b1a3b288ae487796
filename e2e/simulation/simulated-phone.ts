import { setTimeout as sleep } from "node:timers/promises";

import type { Adapters, KeyValueStorage, NetworkAdapter } from "@/adapters/types";
import { createFakeAdapters, type FakeAdapters } from "@/dev/fakes";
import { createMemoryStorage } from "@/dev/fakes/memory-storage";
import { StorageError } from "@/services/api/errors";
import { type AppServices, createAppServices } from "@/services/app-services";
import type { StoredPing } from "@/services/tracking/ping-queue";
import type { Workspace } from "@/services/workspace";
import type { EntityName, EntityRecord } from "@/types/entities";

import { getApiUrl, requireData } from "../support/api";
import type { TestUser } from "../support/company";
import { type AppProcess, createFaultyFetch, createFaultyStorage, DiskFullError } from "./faults";
import type { Random } from "./random";

const MAX_DRAIN_ROUNDS = 10;
/** A PNG of one pixel, because the server decodes each upload. */
const PHOTO = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

type PhoneOptions = { user: TestUser; random: Random; hasIdempotency: boolean };

/** The app's real services on fake adapters, with faults between them and the real server. */
export class SimulatedPhone {
  adapters!: FakeAdapters;
  /** Every ping that the phone has stored, by its timestamp. */
  readonly recordedPings = new Map<number, StoredPing>();

  private services!: AppServices;
  private process!: AppProcess;
  private whenKilled!: Promise<undefined>;
  private hasFaults = false;
  private readonly disks: Record<string, KeyValueStorage> = {};

  constructor(private readonly options: PhoneOptions) {}

  get workspace(): Workspace {
    return this.services.session.workspace!;
  }

  async signIn(): Promise<void> {
    const { api, email, password } = this.options.user;
    await this.launch();
    const tokens = await requireData(api.POST("/auth/session", { body: { email, password } }));
    await this.services.session.start(tokens);
    this.observePings();
    await this.workspace.synchronize();
  }

  setFaultsEnabled(hasFaults: boolean): void {
    this.hasFaults = this.process.hasFaults = hasFaults;
  }

  /** Resolves with undefined when the app is killed or the disk is full before `action` ends. */
  async runAction<T>(action: () => Promise<T>): Promise<T | undefined> {
    if (this.process.isKilled) await this.launch();
    return Promise.race([action(), this.whenKilled]).catch((error: unknown) => {
      if (error instanceof StorageError || error instanceof DiskFullError) return undefined;
      throw error;
    });
  }

  /** Restarts without faults, and retries as a user would until only refused items remain. */
  async drainOutbox(): Promise<void> {
    this.setFaultsEnabled(false);
    await this.launch();
    for (let round = 0; round < MAX_DRAIN_ROUNDS; round++) {
      await this.workspace.queue.retry((item) => item.lastError?.kind !== "refused");
      await this.workspace.uploadSender.flushNow();
      await this.workspace.synchronize();
      if (this.workspace.queue.items.length === 0) break;
      await sleep(20);
    }
    await this.workspace.tracker.uploader.flush();
  }

  async readRecords<E extends EntityName>(entity: E): Promise<readonly EntityRecord<E>[]> {
    await this.workspace.records.load(entity);
    return this.workspace.records.getSnapshot(entity).records;
  }

  stop(): void {
    this.process?.kill();
  }

  private async launch(): Promise<void> {
    this.stop();
    const { random } = this.options;
    const process = this.startProcess();
    const fetch = createFaultyFetch(process, random);
    this.adapters = createFakeAdapters({
      apiUrl: getApiUrl(),
      fetch: this.options.hasIdempotency ? fetch : removeIdempotencyKey(fetch),
      drawPhoto: async () => PHOTO,
      openStorage: (name) =>
        createFaultyStorage((this.disks[name] ??= createMemoryStorage()), process, random),
    });
    this.adapters.location.state.setState({ permission: "precise" });
    this.services = createAppServices(this.adapters as unknown as Adapters);
    await this.services.session.restore();
    if (this.services.session.workspace) this.observePings();
    process.hasFaults = this.hasFaults;
  }

  private observePings(): void {
    const { pings } = this.workspace.tracker;
    pings.subscribe(() =>
      pings.listUnsent().forEach((ping) => this.recordedPings.set(ping.timestamp, ping)),
    );
  }

  private startProcess(): AppProcess {
    const process: AppProcess = { isKilled: false, hasFaults: false, kill: () => undefined };
    this.whenKilled = new Promise((resolve) => {
      process.kill = () => {
        if (process.isKilled) return;
        process.isKilled = true;
        // Only stops the timers: a killed process can no longer write or send.
        void this.services.session.workspace?.close();
        void this.adapters.location.stopUpdates();
        resolve(undefined);
      };
    });
    return (this.process = process);
  }
}

function removeIdempotencyKey(fetch: NetworkAdapter["fetch"]): NetworkAdapter["fetch"] {
  return (url, init) => {
    const entries = Object.entries(init.headers ?? {}).filter(
      ([name]) => name !== "idempotency-key",
    );
    return fetch(url, { ...init, headers: Object.fromEntries(entries) });
  };
}
