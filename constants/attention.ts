import type { Tone } from "@/constants/theme";
import type { AttentionGroup } from "@/types/entities";
import type { IconName } from "@/types/icons";

type KindStyle = { label: string; rule: string; icon: IconName; tone: Tone };

export const ATTENTION_KINDS: Record<AttentionGroup["kind"], KindStyle> = {
  not_checked_in: {
    label: "Not checked in",
    rule: "Has visits planned today, and hasn't checked in.",
    icon: "account-clock-outline",
    tone: "warning",
  },
  no_update: {
    label: "No update",
    rule: "Checked in, with no position for 30 minutes or more.",
    icon: "signal-off",
    tone: "warning",
  },
  mocked_location: {
    label: "Mock locations",
    rule: "Locations set by an app, not by GPS, in the last 7 days.",
    icon: "map-marker-alert-outline",
    tone: "danger",
  },
  off_site: {
    label: "Off-site visits",
    rule: "Started more than 300 m from the client, in the last 7 days.",
    icon: "map-marker-radius-outline",
    tone: "warning",
  },
  missed_visit: {
    label: "Missed visits",
    rule: "Planned in the last 7 days and never started.",
    icon: "calendar-remove-outline",
    tone: "danger",
  },
  auto_closed: {
    label: "Auto-closed days",
    rule: "Days without a check-out in the last 7 days. A correction clears one.",
    icon: "clock-alert-outline",
    tone: "warning",
  },
  overdue_task: {
    label: "Overdue tasks",
    rule: "Past due, and not done or cancelled.",
    icon: "clipboard-alert-outline",
    tone: "danger",
  },
  unvisited_client: {
    label: "Not visited",
    rule: "Your team's clients with no completed visit for 30 days, longest first.",
    icon: "storefront-outline",
    tone: "neutral",
  },
};
