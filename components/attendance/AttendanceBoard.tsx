import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { DateFilterChip } from "@/components/calendar/DateFilterChip";
import { DaySelector } from "@/components/calendar/DaySelector";
import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, IconButton, StackScreen } from "@/components/ui";
import { useAttendanceBoard } from "@/hooks/attendance/use-attendance-board";
import { useFormatters, useToday } from "@/hooks/use-company-time";

import { MemberDayList } from "./MemberDayList";

export function AttendanceBoard({ initialMemberId }: { initialMemberId?: string }): ReactElement {
  const today = useToday();
  const { formatNumber } = useFormatters();
  const [date, setDate] = useState(today);
  const [memberId, setMemberId] = useState(initialMemberId ?? null);
  const board = useAttendanceBoard(date, memberId);

  function getHoursCaption(day: string): string {
    const hours = board.hoursByDate?.get(day);
    return hours ? formatNumber(hours, 2) : "–";
  }

  function clearFilters(): void {
    setDate(today);
    setMemberId(null);
  }

  return (
    <StackScreen
      title="Attendance Board"
      isScrollable={false}
      actions={
        <IconButton
          icon="plus"
          label="Add a day"
          onPress={() =>
            router.push({ pathname: "/attendance/new", params: { date, memberId: memberId ?? "" } })
          }
        />
      }
      toolbar={
        <>
          <ChipRow>
            <DateFilterChip date={date} maxDate={today} onChange={setDate} />
            <MemberFilterChip memberId={memberId} onChange={setMemberId} />
          </ChipRow>
          <DaySelector
            dates={board.dates}
            value={date}
            onChange={setDate}
            getCaption={memberId ? getHoursCaption : undefined}
          />
        </>
      }
    >
      <MemberDayList
        board={board}
        date={date}
        hasMemberFilter={memberId !== null}
        onClearFilters={clearFilters}
      />
    </StackScreen>
  );
}
