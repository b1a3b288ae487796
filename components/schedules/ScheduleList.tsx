import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, DataList, FloatingButton, StackScreen } from "@/components/ui";
import { useSchedules } from "@/hooks/schedules/use-schedules";
import { useNow } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { formatAge } from "@/utils/formatters";

import { ScheduleCard } from "./ScheduleCard";

export function ScheduleList({ initialMemberId }: { initialMemberId?: string }): ReactElement {
  const [memberId, setMemberId] = useState(initialMemberId ?? null);
  const { records, staleSince, error, ...list } = useSchedules(memberId);
  const now = useNow();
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
      floatingAction={records.length > 0 && <FloatingButton {...newScheduleAction} />}
    >
      <DataList
        variant="cards"
        items={records}
        getKey={(schedule) => schedule.id}
        renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
        scrollResetKey={memberId ?? ""}
        header={staleSince === null && <SyncBanner />}
        isLoading={list.isLoading}
        errorMessage={error ? describeError(error) : null}
        offlineAge={staleSince === null ? null : formatAge(now - staleSince)}
        onRefresh={list.refresh}
        onLoadMore={list.loadMore}
        isLoadingMore={list.isLoadingMore}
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
