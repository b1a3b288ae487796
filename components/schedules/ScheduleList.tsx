import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, DataList, FloatingButton, StackScreen } from "@/components/ui";
import { useListState } from "@/hooks/records/use-list-state";
import { useSchedules } from "@/hooks/schedules/use-schedules";

import { ScheduleCard } from "./ScheduleCard";

export function ScheduleList({ initialMemberId }: { initialMemberId?: string }): ReactElement {
  const [memberId, setMemberId] = useState(initialMemberId ?? null);
  const list = useListState(useSchedules(memberId));
  const newScheduleAction = {
    label: "New schedule",
    onPress: () => router.push(memberId ? `/schedules/new?memberId=${memberId}` : "/schedules/new"),
  };
  return (
    <StackScreen
      title="Schedules"
      subtitle="Visits are planned four weeks ahead"
      isScrollable={false}
      toolbar={
        <ChipRow>
          <MemberFilterChip memberId={memberId} onChange={setMemberId} />
        </ChipRow>
      }
      floatingAction={list.items.length > 0 && <FloatingButton {...newScheduleAction} />}
    >
      <DataList
        {...list}
        errorTitle="Couldn't load the schedules"
        variant="cards"
        getKey={(schedule) => schedule.id}
        renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
        scrollResetKey={memberId ?? ""}
        header={<SyncBanner isDataAgeShown={list.offlineAge !== null} />}
        empty={{
          icon: "repeat",
          title: memberId ? "No schedules for this rep" : "No schedules yet",
          message: "Set up a route once, and its visits are planned for you every time it is due.",
          action: newScheduleAction,
        }}
      />
    </StackScreen>
  );
}
