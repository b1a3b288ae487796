import type { Tone } from "@/constants/theme";
import type { Pace, TargetMetric } from "@/utils/targets";

export const METRIC_LABELS: Record<TargetMetric, string> = {
  orderValue: "Order value",
  visitCount: "Completed visits",
};

export const PACE_STATUSES: Record<Pace["status"], { label: string; tone: Tone }> = {
  upcoming: { label: "Not started", tone: "neutral" },
  onPace: { label: "On pace", tone: "success" },
  behind: { label: "Behind pace", tone: "warning" },
  reached: { label: "Reached", tone: "success" },
  missed: { label: "Missed", tone: "danger" },
};
