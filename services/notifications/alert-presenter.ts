import type { Alert } from "@/adapters/notifications";
import { StoredCollection } from "@/services/storage/stored-collection";
import type { Workspace, WorkspaceEnvironment } from "@/services/workspace";
import type { Notification } from "@/types/entities";
import { DAY_MS } from "@/utils/company-time";
import { createFormatters } from "@/utils/formatters";
import { describeNotification } from "@/utils/notification-content";

/** An older notification appears in the inbox only, so its entry need not be kept. */
const MAX_ALERT_AGE_MS = 14 * DAY_MS;
/** More new notifications than this become one summary alert. */
const MAX_ALERT_COUNT = 3;
export const SUMMARY_ALERT_ID = "summary";

type DisplayedEntry = Pick<Notification, "id" | "eventCount" | "receivedAt">;

/** Displays each unread notification once, whichever way and however often it reaches the phone. */
export class AlertPresenter {
  private readonly displayed: StoredCollection<DisplayedEntry>;

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly workspace: Workspace,
  ) {
    const prefix = `${workspace.storagePrefix}displayed-notifications/`;
    this.displayed = new StoredCollection(environment.adapters, prefix, ({ id }) => id);
  }

  async displayNewNotifications(notifications: readonly Notification[]): Promise<void> {
    const alerts = this.buildAlerts(await this.recordNewNotifications(notifications));
    for (const alert of alerts) await this.environment.adapters.notifications.displayAlert(alert);
  }

  /** A notification that has merged more events is new again, and replaces its earlier alert. */
  private async recordNewNotifications(
    candidates: readonly Notification[],
  ): Promise<Notification[]> {
    const oldestMs = this.environment.clock.now() - MAX_ALERT_AGE_MS;
    const isExpired = ({ receivedAt }: DisplayedEntry): boolean =>
      Date.parse(receivedAt) < oldestMs;
    let notifications: Notification[] = [];
    await this.displayed.change((entries) => {
      notifications = candidates.filter(
        (it) =>
          !it.isRead && !isExpired(it) && it.eventCount > (entries.get(it.id)?.eventCount ?? 0),
      );
      return {
        put: notifications.map(({ id, eventCount, receivedAt }) => ({
          id,
          eventCount,
          receivedAt,
        })),
        remove: [...entries.values()].filter(isExpired).map(({ id }) => id),
      };
    });
    return notifications;
  }

  private buildAlerts(notifications: readonly Notification[]): Alert[] {
    if (notifications.length <= MAX_ALERT_COUNT) {
      return notifications.map((notification) => this.buildAlert(notification));
    }
    return [
      {
        id: SUMMARY_ALERT_ID,
        title: `${notifications.length} new notifications`,
        body: "Open your inbox to see them.",
        target: { route: "/notifications" },
      },
    ];
  }

  private buildAlert(notification: Notification): Alert {
    const formatters = createFormatters({
      locale: this.environment.adapters.getLanguageTag(),
      uses24HourClock: null,
      currency: this.workspace.getCompany().currency,
      companyTime: this.workspace.getCompanyTime(),
    });
    const member = this.workspace.getMember();
    const { title, body, route } = describeNotification(notification, member, formatters);
    return { id: notification.id, title, body, target: { route, notificationId: notification.id } };
  }
}
