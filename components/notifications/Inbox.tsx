import type { ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, StackScreen, TextButton } from "@/components/ui";
import { useInbox } from "@/hooks/notifications/use-inbox";
import { useMarkAsRead } from "@/hooks/notifications/use-mark-as-read";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useCompanyTime, useNow } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { Notification } from "@/types/entities";
import { countDaysBetween } from "@/utils/company-time";

import { AlertPermissionBanner } from "./AlertPermissionBanner";
import { NotificationRow } from "./NotificationRow";

export function Inbox(): ReactElement {
  const { notifications, unreadIds, isLoading, error, refresh } = useInbox();
  const markAsRead = useMarkAsRead();
  const isOnline = useIsOnline();
  const now = useNow();
  const { getDate } = useCompanyTime();

  function getSectionTitle({ receivedAt }: Notification): string {
    const dayCount = Math.max(0, countDaysBetween(getDate(receivedAt), getDate(now)));
    return ["Today", "Yesterday"][dayCount] ?? "Earlier";
  }

  return (
    <StackScreen
      title="Notifications"
      subtitle={unreadIds.length > 0 ? `${unreadIds.length} unread` : undefined}
      isScrollable={false}
      actions={
        unreadIds.length > 0 && (
          <TextButton
            label="Read all"
            aria-label="Read all: mark every notification as read"
            onPress={() => markAsRead(unreadIds)}
          />
        )
      }
    >
      <DataList
        items={notifications}
        getKey={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} nowMs={now} />}
        getSectionTitle={getSectionTitle}
        header={
          <>
            {!isOnline && <SyncBanner />}
            <AlertPermissionBanner />
          </>
        }
        isLoading={isLoading}
        errorTitle="Couldn't load your notifications"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        empty={{
          icon: "bell-outline",
          title: "No notifications yet",
          message: "New tasks, comments, plan changes and decisions appear here.",
        }}
      />
    </StackScreen>
  );
}
