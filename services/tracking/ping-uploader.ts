import { MAX_PING_BATCH_SIZE } from "@/constants/tracking";
import { readData } from "@/services/api/api-client";
import { ApiError, isRequestFailure } from "@/services/api/errors";
import type { PingQueue, StoredPing } from "@/services/tracking/ping-queue";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import { coalesceCalls } from "@/utils/coalesce-calls";

/** Uploads pings in batches, apart from the outbox. A failed batch waits for the next flush. */
export class PingUploader {
  private isStopped = false;

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly workspace: Workspace,
    private readonly pings: PingQueue,
  ) {}

  /** Uploads until nothing more can be sent now. Never rejects. */
  readonly flush = coalesceCalls(async () => {
    try {
      await this.pings.load();
      for (let batch = this.getNextBatch(); batch.length > 0; batch = this.getNextBatch()) {
        await this.uploadBatch(batch);
        if (!this.isStopped) await this.pings.markSent(batch);
      }
    } catch (error) {
      if (!isRequestFailure(error)) this.environment.adapters.crashReporter.reportError(error);
    }
  });

  stop(): void {
    this.isStopped = true;
  }

  /** Leaves out the pings of sessions whose check-in the server has not acknowledged. */
  private getNextBatch(): StoredPing[] {
    if (this.isStopped || !this.environment.deviceStatus.getState().isOnline) return [];
    const unsentCreates = this.workspace.queue.items.filter((item) => item.op === "create");
    const unacknowledgedIds = new Set(unsentCreates.map((item) => item.recordId));
    return this.pings
      .listUnsent()
      .filter((ping) => !unacknowledgedIds.has(ping.attendanceId))
      .slice(0, MAX_PING_BATCH_SIZE);
  }

  private async uploadBatch(batch: StoredPing[]): Promise<void> {
    const { api, queue, downloader, teamCache } = this.workspace;
    const { adapters, deviceStatus } = this.environment;
    const pings = batch.map(
      ({ attendanceId, timestamp, lat, lng, accuracyM, battery, mocked }) => ({
        attendanceId: queue.resolveRecordId(attendanceId),
        at: new Date(timestamp).toISOString(),
        lat,
        lng,
        accuracyM,
        battery,
        mocked,
      }),
    );
    try {
      const { discardedCount } = await readData(api.POST("/pings", { body: { pings } }));
      // The session may have been closed elsewhere, and nothing else downloads in the background.
      if (discardedCount > 0) await downloader.pull();
      if (deviceStatus.getState().isForeground) void teamCache.invalidate(["trails"]);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== "validation_failed") throw error;
      // An invalid batch can never succeed, and keeping it would block every later ping.
      adapters.crashReporter.reportError(new Error("Ping batch refused"), { code: error.code });
    }
  }
}
