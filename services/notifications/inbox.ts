import type { PushGateway } from "@/adapters/push-gateway";
import type { Unsubscribe } from "@/adapters/types";
import { readData } from "@/services/api/api-client";
import { isRequestFailure } from "@/services/api/errors";
import { AlertPresenter, SUMMARY_ALERT_ID } from "@/services/notifications/alert-presenter";
import { startCheckOutReminder } from "@/services/notifications/check-out-reminder";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import { splitIntoBatches } from "@/utils/batches";
import { coalesceCalls } from "@/utils/coalesce-calls";
import { MINUTE_MS } from "@/utils/company-time";

const BACKGROUND_FETCH_INTERVAL_MS = MINUTE_MS;
/** The API's limit on `notificationIds`. */
const MAX_READ_BATCH_SIZE = 500;

/** Connects the member's notifications to the push gateway and to the system's alerts. */
export class Inbox {
  private readonly presenter: AlertPresenter;
  private readonly gateway: PushGateway;
  private unsubscribes: Unsubscribe[] = [];
  private isRegistered = false;
  private lastBackgroundFetchMs = 0;

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly workspace: Workspace,
  ) {
    this.presenter = new AlertPresenter(environment, workspace);
    this.gateway = environment.adapters.createPushGateway(workspace.events);
  }

  open(): void {
    this.unsubscribes = [
      this.gateway.onMessage(() => void this.fetchNotifications()),
      // A finished download brings what no message announced, and shows that the API is reachable.
      this.workspace.downloader.state.subscribe(({ syncedAt }, previous) => {
        if (syncedAt === previous.syncedAt) return;
        this.displayStoredNotifications().catch(this.reportError);
        this.registerToken().catch(this.reportError);
      }),
      startCheckOutReminder(this.environment, this.workspace),
    ];
  }

  /** Removes the member's alerts, which the next user of this phone must not see. */
  async close(): Promise<void> {
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    await this.environment.adapters.notifications.cancelAllAlerts().catch(this.reportError);
  }

  /** Called by the location task on every sample, so it limits its own rate. Never rejects. */
  async fetchInBackground(): Promise<void> {
    const nowMs = this.environment.clock.now();
    if (nowMs - this.lastBackgroundFetchMs < BACKGROUND_FETCH_INTERVAL_MS) return;
    this.lastBackgroundFetchMs = nowMs;
    await this.fetchNotifications();
  }

  async markAsRead(ids: readonly string[]): Promise<void> {
    for (const notificationIds of splitIntoBatches(ids, MAX_READ_BATCH_SIZE)) {
      await this.workspace.outbox.runAction({
        entity: "notifications",
        recordId: "inbox",
        path: "/notifications/read",
        label: { title: "Notifications marked as read" },
        payload: { notificationIds },
        changes: notificationIds.map((id) => ({
          entity: "notifications",
          id,
          op: "update",
          fields: { isRead: true },
        })),
      });
    }
    const { notifications } = this.environment.adapters;
    await notifications.cancelAlerts([...ids, SUMMARY_ALERT_ID]).catch(this.reportError);
  }

  private readonly fetchNotifications = coalesceCalls(async () => {
    try {
      const request = this.workspace.api.GET("/notifications", {
        params: { query: { isRead: false } },
      });
      await this.presenter.displayNewNotifications((await readData(request)).items);
    } catch (error) {
      this.reportError(error);
    }
  });

  private async displayStoredNotifications(): Promise<void> {
    const { records } = this.workspace;
    await records.load("notifications");
    await this.presenter.displayNewNotifications(records.getSnapshot("notifications").records);
  }

  private async registerToken(): Promise<void> {
    if (this.isRegistered) return;
    const pushToken = await this.gateway.register();
    if (pushToken !== null) {
      await this.workspace.api.PUT("/notifications/push-token", { body: { pushToken } });
    }
    this.isRegistered = true;
  }

  /** A failed request is not reported, because the next download or message repeats it. */
  private readonly reportError = (error: unknown): void => {
    if (!isRequestFailure(error)) this.environment.adapters.crashReporter.reportError(error);
  };
}
