import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, ListRow, TintedIcon } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useMarkAsRead } from "@/hooks/notifications/use-mark-as-read";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { createThemedStyles } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Notification } from "@/types/entities";
import { formatAge } from "@/utils/formatters";
import { describeNotification } from "@/utils/notification-content";

interface NotificationRowProps {
  notification: Notification;
  nowMs: number;
}

export function NotificationRow({ notification, nowMs }: NotificationRowProps): ReactElement {
  const { id, isRead, receivedAt } = notification;
  const styles = useStyles();
  const markAsRead = useMarkAsRead();
  const content = describeNotification(notification, useCurrentMember(), useFormatters());
  const age = formatAge(nowMs - Date.parse(receivedAt));

  function openRecord(): void {
    if (!isRead) markAsRead([id]);
    router.navigate(content.route as Href);
  }

  return (
    <ListRow
      title={content.title}
      aria-label={[!isRead && "Unread", content.title, content.body, age]
        .filter(Boolean)
        .join(". ")}
      leading={
        <View>
          <TintedIcon name={content.icon} tone={isRead ? "neutral" : content.tone} />
          {!isRead && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={openRecord}
    >
      {content.body !== "" && (
        <AppText variant="caption" color={isRead ? "textSecondary" : "text"} numberOfLines={3}>
          {content.body}
        </AppText>
      )}
      <AppText variant="caption" color={isRead ? "textSecondary" : "accent"}>
        {age}
      </AppText>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unreadDot: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brandEnd,
  },
}));
