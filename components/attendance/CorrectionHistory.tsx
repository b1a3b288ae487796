import type { ReactElement } from "react";

import { AppText, ListRow, RowGroup, SectionHeader } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { Attendance } from "@/types/entities";
import { formatSessionTimes } from "@/utils/attendance";

export function CorrectionHistory({ history }: Pick<Attendance, "history">): ReactElement {
  const { formatTime, formatDateTime } = useFormatters();
  const members = useRecords("members").recordsById;
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>
        {[...history].reverse().map((entry, index) => {
          const { previousCheckInAt: checkInAt, previousCheckOutAt: checkOutAt } = entry;
          // A rep's phone holds no other member.
          const author = members.get(entry.correctedBy)?.name ?? "a manager";
          return (
            <ListRow
              key={index}
              icon={checkInAt ? "pencil-outline" : "calendar-plus"}
              tone="info"
              title={`${checkInAt ? "Corrected" : "Added"} by ${author}`}
              subtitle={formatDateTime(entry.correctedAt)}
            >
              <AppText>{entry.note}</AppText>
              {checkInAt && (
                <AppText variant="caption">
                  Before: {formatSessionTimes({ checkInAt, checkOutAt }, formatTime)}
                </AppText>
              )}
            </ListRow>
          );
        })}
      </RowGroup>
    </>
  );
}
