import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { DataList, MenuSheet, type MenuAction } from "@/components/ui";
import type { AttendanceBoardState } from "@/hooks/attendance/use-attendance-board";
import { useNoRepsState } from "@/hooks/setup/use-no-reps-state";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { formatSessionTimes } from "@/utils/attendance";
import type { MemberDay } from "@/utils/attendance-board";

import { BoardSummary } from "./BoardSummary";
import { MemberDayRow } from "./MemberDayRow";

interface MemberDayListProps {
  board: AttendanceBoardState;
  date: string;
  hasMemberFilter: boolean;
  onClearFilters: () => void;
}

export function MemberDayList({
  board,
  date,
  hasMemberFilter,
  onClearFilters,
}: MemberDayListProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const noRepsState = useNoRepsState("Check-in times and hours appear here.");
  const isToday = date === useToday();
  const absentTitle = isToday ? "Not checked in" : "Absent";
  const [menuDay, setMenuDay] = useState<MemberDay | null>(null);

  function openDay(day: MemberDay): void {
    const [session] = day.sessions;
    if (session && day.sessions.length === 1) router.push(`/attendance/${session.id}`);
    else setMenuDay(day);
  }

  function listMenuActions({ member, sessions }: MemberDay): MenuAction[] {
    const sessionActions = sessions.map((session): MenuAction => ({
      label: formatSessionTimes(session, formatTime),
      icon: "clock-outline",
      onPress: () => router.push(`/attendance/${session.id}`),
    }));
    if (sessionActions.length > 0) return sessionActions;
    const params = { memberId: member.id, date };
    return [
      {
        label: "Add a forgotten day",
        description: "For a rep who worked and didn't check in",
        icon: "calendar-plus",
        onPress: () => router.push({ pathname: "/attendance/new", params }),
      },
    ];
  }

  const noMatchMessage = `No attendance ${hasMemberFilter ? "for this person " : ""}on ${formatDate(date)}.`;
  return (
    <>
      <DataList
        items={board.days}
        getKey={({ member }) => member.id}
        getSectionTitle={({ status }) => (status === null ? absentTitle : formatDate(date, "full"))}
        renderItem={(day) => (
          <MemberDayRow day={day} isToday={isToday} onPress={() => openDay(day)} />
        )}
        header={
          <>
            <SyncBanner isDataAgeShown={board.offlineAge !== null} />
            {!hasMemberFilter && board.days.length > 0 && <BoardSummary days={board.days} />}
          </>
        }
        empty={{ icon: "calendar-clock-outline", ...noRepsState }}
        noMatch={
          hasMemberFilter || !isToday
            ? { message: noMatchMessage, onClear: onClearFilters }
            : undefined
        }
        isLoading={board.isLoading}
        errorTitle="Couldn't load the team's attendance"
        errorMessage={board.error ? describeError(board.error) : null}
        offlineAge={board.offlineAge}
        onRefresh={board.refresh}
      />
      {menuDay && (
        <MenuSheet
          isOpen
          onClose={() => setMenuDay(null)}
          title={menuDay.member.name}
          actions={listMenuActions(menuDay)}
        />
      )}
    </>
  );
}
