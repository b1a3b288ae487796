import type { ReactElement } from "react";

import { StatusChip } from "@/components/ui";
import type { Tone } from "@/constants/theme";

const STATUS_CHIPS = {
  open: { label: "Checked in", tone: "success" },
  closed: { label: "Checked out", tone: "neutral" },
  auto_closed: { label: "Auto-closed", tone: "warning" },
  corrected: { label: "Corrected", tone: "info" },
} satisfies Record<string, { label: string; tone: Tone }>;

interface AttendanceStatusChipProps {
  status: keyof typeof STATUS_CHIPS;
}

export function AttendanceStatusChip({ status }: AttendanceStatusChipProps): ReactElement {
  return <StatusChip {...STATUS_CHIPS[status]} />;
}
