import type { Tone } from "@/constants/theme";
import type { AttentionGroup } from "@/types/entities";
import type { IconName } from "@/types/icons";

interface KindStyle {
  label: string;
  /** What follows a count of one, and what follows any other count. */
  countNouns: [string, string];
  rule: string;
  icon: IconName;
  tone: Tone;
}

export const ATTENTION_KINDS: Record<AttentionGroup["kind"], KindStyle> = {
  not_checked_in: {
    label: "Not checked in",
    countNouns: ["rep hasn't checked in", "reps haven't checked in"],
    rule: "Has visits planned today, and hasn't checked in.",
    icon: "account-clock-outline",
    tone: "warning",
  },
  no_update: {
    label: "No update",
    countNouns: ["rep has no recent update", "reps have no recent update"],
    rule: "Checked in, with no position for 30 minutes or more.",
    icon: "signal-off",
    tone: "warning",
  },
  mocked_location: {
    label: "Mock locations",
    countNouns: ["mock location", "mock locations"],
    rule: "Locations set by an app, not by GPS, in the last 7 days.",
    icon: "map-marker-alert-outline",
    tone: "danger",
  },
  off_site: {
    label: "Off-site visits",
    countNouns: ["off-site visit", "off-site visits"],
    rule: "Started more than 300 m from the client, in the last 7 days.",
    icon: "map-marker-radius-outline",
    tone: "warning",
  },
  missed_visit: {
    label: "Missed visits",
    countNouns: ["missed visit", "missed visits"],
    rule: "Planned in the last 7 days and never started.",
    icon: "calendar-remove-outline",
    tone: "danger",
  },
  auto_closed: {
    label: "Auto-closed days",
    countNouns: ["day without a check-out", "days without a check-out"],
    rule: "Days without a check-out in the last 7 days. A correction clears one.",
    icon: "clock-alert-outline",
    tone: "warning",
  },
  overdue_task: {
    label: "Overdue tasks",
    countNouns: ["overdue task", "overdue tasks"],
    rule: "Past due, and not done or cancelled.",
    icon: "clipboard-alert-outline",
    tone: "danger",
  },
  unvisited_client: {
    label: "Not visited",
    countNouns: ["client is due a visit", "clients are due a visit"],
    rule: "Your team's clients with no completed visit for 30 days, longest first.",
    icon: "storefront-outline",
    tone: "neutral",
  },
};
