import type { Tone } from "@/constants/theme";
import type { Task } from "@/types/entities";
import type { IconName } from "@/types/icons";

export const MAX_COMMENT_LENGTH = 2000;

export const ACTIVE_TASK_STATUSES: readonly Task["status"][] = ["open", "in_progress"];

export type TaskState = Task["status"] | "overdue";

export const TASK_STATE_STYLES: Record<TaskState, { label: string; tone: Tone; icon: IconName }> = {
  open: { label: "Open", tone: "neutral", icon: "clipboard-text-outline" },
  in_progress: { label: "In progress", tone: "info", icon: "clipboard-clock-outline" },
  overdue: { label: "Overdue", tone: "danger", icon: "clipboard-alert-outline" },
  done: { label: "Done", tone: "success", icon: "clipboard-check-outline" },
  cancelled: { label: "Cancelled", tone: "neutral", icon: "clipboard-remove-outline" },
};

export const PRIORITY_LABELS: Record<Task["priority"], string> = {
  low: "Low",
  normal: "Normal",
  high: "High",
};
