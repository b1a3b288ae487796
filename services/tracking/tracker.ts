import { createStore } from "zustand/vanilla";

import type { Position } from "@/adapters/location";
import type { Unsubscribe } from "@/adapters/types";
import { SAMPLE_INTERVAL_MS, WEAK_SIGNAL_AFTER_MS } from "@/constants/tracking";
import { findAccessProblem } from "@/services/tracking/locate";
import { startLocationUpdates, stopLocationUpdates } from "@/services/tracking/location-updates";
import { PingQueue } from "@/services/tracking/ping-queue";
import { PingUploader } from "@/services/tracking/ping-uploader";
import { findTrackedSession } from "@/services/tracking/tracked-session";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import { coalesceCalls } from "@/utils/coalesce-calls";

export type TrackingStatus = "starting" | "off" | "active" | "weakSignal" | "interrupted";

/**
 * Runs location updates exactly while the member has an open session. Nothing else starts or stops
 * them: check-in, check-out, a restart and day end all take effect through `reconcile`.
 */
export class Tracker {
  readonly status = createStore<TrackingStatus>(() => "starting");
  readonly pings: PingQueue;
  readonly uploader: PingUploader;

  /** When updates were started during this stay in the foreground. */
  private startedAt: number | null = null;
  private isClosed = false;
  private unsubscribes: Unsubscribe[] = [];

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly workspace: Workspace,
  ) {
    this.pings = new PingQueue(environment.adapters, environment.clock, workspace.storagePrefix);
    this.uploader = new PingUploader(environment, workspace, this.pings);
  }

  open(): void {
    const refresh = (): void => void Promise.all([this.reconcile(), this.uploader.flush()]);
    // Day end and a change to location services raise no event, so they are polled.
    const timer = setInterval(refresh, SAMPLE_INTERVAL_MS);
    this.unsubscribes = [
      () => clearInterval(timer),
      this.pings.subscribe(refresh),
      this.workspace.records.subscribe("attendance", refresh),
      this.environment.deviceStatus.subscribe(({ isForeground }) => {
        // The system may end updates in the background unnoticed, so each return starts them again.
        if (!isForeground) this.startedAt = null;
        refresh();
      }),
    ];
    refresh();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.uploader.stop();
    return this.reconcile();
  }

  /** Starts or stops updates to match the open session, and sets `status`. Never rejects. */
  readonly reconcile = coalesceCalls(async () => {
    try {
      const nowMs = this.environment.clock.now();
      const session = this.isClosed ? null : await findTrackedSession(this.workspace, nowMs);
      this.status.setState(await (session ? this.ensureStarted() : this.ensureStopped()));
    } catch (error) {
      if (this.status.getState() === "interrupted") return;
      this.environment.adapters.crashReporter.reportError(error);
      this.status.setState("interrupted");
    }
  });

  /** Stores the pings that are due among `positions`, whose timestamps are on the phone's clock. */
  async recordPositions(positions: Position[]): Promise<void> {
    const nowMs = this.environment.clock.now();
    const clockOffsetMs = nowMs - Date.now();
    const session = await findTrackedSession(this.workspace, nowMs);
    if (!session || this.isClosed) return;
    const samples = positions
      .map((it) => ({
        ...it,
        timestamp: Math.min(Math.round(it.timestamp + clockOffsetMs), nowMs),
      }))
      .filter((sample) => sample.timestamp >= session.startMs);
    await this.pings.append(session.attendanceId, samples);
  }

  private async ensureStarted(): Promise<TrackingStatus> {
    const { adapters, clock, deviceStatus } = this.environment;
    if (await findAccessProblem(adapters.location)) {
      this.startedAt = null;
      return "interrupted";
    }
    // Updates cannot be started from the background.
    if (!deviceStatus.getState().isForeground) return "starting";
    if (this.startedAt === null) {
      await startLocationUpdates(adapters);
      this.startedAt = clock.now();
    }
    const lastSignalMs = Math.max(this.startedAt, this.pings.getLastPing()?.timestamp ?? 0);
    return clock.now() - lastSignalMs > WEAK_SIGNAL_AFTER_MS ? "weakSignal" : "active";
  }

  private async ensureStopped(): Promise<TrackingStatus> {
    this.startedAt = null;
    if (this.status.getState() !== "off") await stopLocationUpdates(this.environment.adapters);
    return "off";
  }
}
