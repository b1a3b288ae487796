import { NOTIFICATION_TEMPLATES } from "@/constants/notifications";
import type { Tone } from "@/constants/theme";
import type { Member, Notification } from "@/types/entities";
import type { IconName } from "@/types/icons";
import type { Formatters } from "@/utils/formatters";

interface NotificationContent {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  route: string;
}

/** For a kind that the server added after this version of the app was built. */
const UNKNOWN_KIND_CONTENT: NotificationContent = {
  icon: "bell-outline",
  tone: "neutral",
  title: "New activity",
  body: "Update Fieldround to see it.",
  route: "/notifications",
};

/** Words `notification` for the inbox and for the system's alert. */
export function describeNotification(
  notification: Notification,
  recipient: Member,
  { formatDate, formatMoney }: Formatters,
): NotificationContent {
  const { kind, eventCount, actorName, recordId, subject, detail, date, amount } = notification;
  const template = NOTIFICATION_TEMPLATES[kind];
  if (!template) return UNKNOWN_KIND_CONTENT;
  const { icon, tone, title, pluralTitle, recordRoute, getListRoute } = template;
  const isPlural = eventCount > 1 && pluralTitle !== undefined;
  const facts = isPlural
    ? [actorName && `From ${actorName}`]
    : [subject, amount && formatMoney(amount), date && formatDate(date, "full")];
  return {
    icon,
    tone,
    title: isPlural
      ? `${eventCount} ${pluralTitle}`
      : title.replace("{actor}", () => actorName ?? "A colleague"),
    body: [facts.filter(Boolean).join(" · "), detail && `“${detail}”`].filter(Boolean).join("\n"),
    route:
      recordId && recordRoute
        ? `${recordRoute}/${recordId}`
        : getListRoute(notification, recipient),
  };
}
