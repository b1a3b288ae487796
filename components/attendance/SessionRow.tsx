import { router } from "expo-router";
import type { ReactElement } from "react";

import { AttendanceStatusChip } from "@/components/attendance/AttendanceStatusChip";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { AppText, ListRow, StatusChip } from "@/components/ui";
import { useFormatters } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { calculateHours, type CompanyNow, formatSessionTimes } from "@/utils/attendance";

interface SessionRowProps {
  session: Attendance;
  current: CompanyNow;
  /** Titles the row with its date, for a list that spans several days. */
  hasDate?: boolean;
}

/** One of the member's own sessions, which opens its detail screen. */
export function SessionRow({ session, current, hasDate = false }: SessionRowProps): ReactElement {
  const { formatDate, formatTime, formatHours } = useFormatters();
  const { id, date, status, checkOutAt } = session;
  const isAwaitingAutoClose = !checkOutAt && date !== current.today;
  const times = formatSessionTimes(session, formatTime);
  return (
    <ListRow
      icon={checkOutAt ? "clock-check-outline" : "clock-outline"}
      tone={checkOutAt || isAwaitingAutoClose ? "neutral" : "success"}
      title={hasDate ? formatDate(date, "medium") : times}
      subtitle={hasDate ? times : undefined}
      onPress={() => router.push(`/attendance/${id}`)}
      trailing={
        isAwaitingAutoClose ? (
          <StatusChip label="No check-out" tone="warning" />
        ) : (
          <>
            <AppText variant="rowTitle" isNumeric>
              {formatHours(calculateHours([session], current))}
            </AppText>
            {hasDate && status !== "closed" && <AttendanceStatusChip status={status} />}
          </>
        )
      }
    >
      <UnsentChip id={id} />
    </ListRow>
  );
}
