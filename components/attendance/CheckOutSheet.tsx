import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Banner, ConfirmSheet, MetricTile, TileRow } from "@/components/ui";
import { useMyAttendance } from "@/hooks/attendance/use-my-attendance";
import { useToast } from "@/hooks/feedback/use-toast";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { describeError } from "@/services/api/error-messages";
import { sumWorkedMs } from "@/utils/attendance";
import { formatCount, formatDuration } from "@/utils/formatters";
import { isRemaining } from "@/utils/visits";

/** Asks for confirmation and then checks out. It is open for as long as it is mounted. */
export function CheckOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { attendance } = useWorkspace();
  const { todaySessions, current } = useMyAttendance();
  const { formatTime } = useFormatters();
  const showToast = useToast();
  const remainingCount = useMyVisits().dayVisits.filter(isRemaining).length;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => attendance.checkOut(),
    onSuccess() {
      onClose();
      showToast("You're checked out");
    },
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Check out now?"
      message="Your location will no longer be shared. You can check in again later today."
      confirmLabel="Check out"
      cancelLabel="Stay checked in"
      onConfirm={() => mutate()}
      isLoading={isPending}
      errorMessage={error && describeError(error)}
    >
      <TileRow>
        <MetricTile
          variant="inset"
          icon="logout"
          label="Check-out"
          value={formatTime(current.now)}
        />
        <MetricTile
          variant="inset"
          icon="timer-outline"
          label="Worked today"
          value={formatDuration(sumWorkedMs(todaySessions, current))}
        />
      </TileRow>
      {remainingCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(remainingCount, "planned visit")} left. Any that you skip today will count as missed.`}
        />
      )}
    </ConfirmSheet>
  );
}
