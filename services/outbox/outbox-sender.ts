import type { CrashReporter } from "@/adapters/types";
import { ApiError, NetworkError, toErrorDetails } from "@/services/api/errors";
import type { FailureKind, OutboxItem } from "@/services/outbox/outbox-item";
import type { OutboxQueue } from "@/services/outbox/outbox-queue";
import type { SendResult } from "@/services/outbox/send-item";
import { getSignOutCode } from "@/services/session/credentials";
import type { RecordSet } from "@/types/entities";
import { computeBackoffMs } from "@/utils/backoff";
import { coalesceCalls } from "@/utils/coalesce-calls";

const MAX_ATTEMPTS = 5;
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];

function classifyFailure(error: unknown): FailureKind {
  if (error instanceof NetworkError) return "network";
  if (!(error instanceof ApiError)) return "server";
  if (TRANSIENT_STATUSES.includes(error.status)) return "network";
  return error.status < 500 ? "refused" : "server";
}

type SenderOptions = {
  queue: OutboxQueue;
  crashReporter: CrashReporter;
  isOnline(): boolean;
  /** Selects the next item of this sender's lane. */
  findNextItem(items: readonly OutboxItem[]): OutboxItem | undefined;
  sendItem(item: OutboxItem): Promise<SendResult>;
  /** Stores the server's answer. The item is deleted only after this resolves. */
  storeResponse?(item: OutboxItem, records: RecordSet): Promise<void>;
};

/** Sends outbox items one at a time, oldest first, and backs off after a failure. */
export class OutboxSender {
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;
  private storageFailureCount = 0;
  private isStopped = false;

  constructor(private readonly options: SenderOptions) {}

  /** Sends until nothing more can be sent now. Never rejects. */
  readonly flush = coalesceCalls(async () => {
    try {
      for (let item = this.getNextItem(); item; item = this.getNextItem()) await this.attempt(item);
      this.storageFailureCount = 0;
    } catch (error) {
      this.options.crashReporter.reportError(error);
      this.backOff(++this.storageFailureCount);
    }
  });

  /** Like `flush`, but without waiting for the current backoff to end. */
  flushNow(): Promise<void> {
    clearTimeout(this.backoffTimer);
    this.backoffTimer = undefined;
    return this.flush();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.backoffTimer);
  }

  private getNextItem(): OutboxItem | undefined {
    const canSend = !this.isStopped && !this.backoffTimer && this.options.isOnline();
    return canSend ? this.options.findNextItem(this.options.queue.items) : undefined;
  }

  private async attempt(item: OutboxItem): Promise<void> {
    const { queue, sendItem, storeResponse } = this.options;
    const result = await sendItem(item).catch((error) => this.recordFailure(item, error));
    if (!result || this.isStopped) return;
    await storeResponse?.(item, result.records);
    if (result.recordId !== item.recordId) await queue.adoptRecord(item, result.recordId);
    await queue.remove(item);
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<undefined> {
    const { queue, crashReporter, isOnline } = this.options;
    if (getSignOutCode(error)) this.stop();
    if (this.isStopped || !isOnline()) return;

    let kind = classifyFailure(error);
    if (kind === "network" && item.lastError?.kind === "server") kind = "server";
    const attemptCount = item.attempts + 1;
    const isFailed = kind === "refused" || attemptCount >= MAX_ATTEMPTS;
    const lastError = { ...toErrorDetails(error), kind };
    if (!isFailed) this.backOff(attemptCount);
    await queue.recordAttempt(item, { isFailed, lastError });
    if (isFailed && kind !== "network") {
      const metadata = { entity: item.entity, op: item.op, code: lastError.code };
      crashReporter.reportError(new Error("Outbox item failed"), metadata);
    }
  }

  private backOff(failureCount: number): void {
    clearTimeout(this.backoffTimer);
    if (this.isStopped) return;
    this.backoffTimer = setTimeout(() => this.flushNow(), computeBackoffMs(failureCount));
  }
}
