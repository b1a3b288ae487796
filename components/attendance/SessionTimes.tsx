import type { ReactElement } from "react";

import { LateArrivalNote } from "@/components/sync/LateArrivalNote";
import { AppText, ListRow, RowGroup } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";

import { MockLocationChip } from "./MockLocationChip";

const CHECK_OUT_DESCRIPTIONS: Record<Attendance["status"], string> = {
  open: "Still checked in",
  closed: "Recorded on the phone",
  auto_closed: "No check-out. Closed at the last known position.",
  corrected: "Set by a manager",
};

export function SessionTimes({ session }: { session: Attendance }): ReactElement {
  const { formatTime } = useFormatters();
  const { status, checkInAt, checkInAccuracyM, checkOutAt, reportedCheckOutAt, history } = session;
  // The first correction holds the check-in time that came from the phone, or null if none did.
  const reportedCheckInAt = history[0] ? history[0].previousCheckInAt : checkInAt;
  const isCheckOutOverridden = reportedCheckOutAt !== null && reportedCheckOutAt !== checkOutAt;

  return (
    <RowGroup>
      <ListRow
        icon="login"
        tone="success"
        title="Check-in"
        subtitle={
          checkInAccuracyM === null
            ? "Added by a manager"
            : `Location accurate to ${Math.round(checkInAccuracyM)} m`
        }
        trailing={
          <AppText variant="section" isNumeric>
            {formatTime(checkInAt)}
          </AppText>
        }
      >
        <LateArrivalNote enteredAt={reportedCheckInAt} receivedAt={session.receivedAt} />
        {session.checkInMocked && <MockLocationChip />}
      </ListRow>
      <ListRow
        icon="logout"
        tone={status === "auto_closed" ? "warning" : "neutral"}
        title="Check-out"
        subtitle={
          status === "corrected" && reportedCheckOutAt === checkOutAt
            ? CHECK_OUT_DESCRIPTIONS.closed
            : CHECK_OUT_DESCRIPTIONS[status]
        }
        trailing={
          <AppText variant="section" isNumeric>
            {checkOutAt ? formatTime(checkOutAt) : "–"}
          </AppText>
        }
      >
        {isCheckOutOverridden && (
          <AppText variant="caption">The phone recorded {formatTime(reportedCheckOutAt)}</AppText>
        )}
        <LateArrivalNote enteredAt={reportedCheckOutAt} receivedAt={session.checkOutReceivedAt} />
      </ListRow>
    </RowGroup>
  );
}
