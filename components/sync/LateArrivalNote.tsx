import type { ReactElement } from "react";

import { AppText } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import { isLateArrival } from "@/utils/attendance-board";

interface LateArrivalNoteProps {
  label?: string;
  enteredAt: string | null;
  receivedAt: string | null;
}

/** A time comes from the phone, so a long delay is shown with the server's own time. */
export function LateArrivalNote({
  label = "Entered",
  enteredAt,
  receivedAt,
}: LateArrivalNoteProps): ReactElement | null {
  const { formatTime, formatDateTime } = useFormatters();
  if (!enteredAt || !receivedAt || !isLateArrival(enteredAt, receivedAt)) return null;
  return (
    <AppText variant="caption" color="warning">
      {label} {formatTime(enteredAt)}, received {formatDateTime(receivedAt)}
    </AppText>
  );
}
