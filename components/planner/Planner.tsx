import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { DragScrollView } from "@/components/sortable/DragScrollView";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { MemberPickerSheet } from "@/components/team/MemberPickerSheet";
import { DataAgeBanner, FloatingButton, IconButton, TabScreen } from "@/components/ui";
import { usePlanActions } from "@/hooks/planner/use-plan-actions";
import { useWeekPlan } from "@/hooks/planner/use-week-plan";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useNow, useToday } from "@/hooks/use-company-time";
import type { Member } from "@/types/entities";
import { formatAge } from "@/utils/formatters";
import { countVisits, getRemainingClientIds, MAX_VISITS_PER_DAY } from "@/utils/planning";

import { AddClientsSheet } from "./AddClientsSheet";
import { DayMenu } from "./DayMenu";
import { DayPlan } from "./DayPlan";
import { WeekStrip } from "./WeekStrip";

interface PlannerProps {
  member: Member;
  date: string;
  onChange: (selection: { memberId: string; date: string }) => void;
}

export function Planner({ member, date, onChange }: PlannerProps): ReactElement {
  const today = useToday();
  const now = useNow();
  const { isOnline, failedCount } = useSyncStatus();
  const week = useWeekPlan(member.id, date);
  const { day, staleSince } = week;
  const { addClients } = usePlanActions(day);
  const [openSheet, setOpenSheet] = useState<"members" | "clients" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canAdd = date >= today && member.active && !week.isLoading && !week.error;
  const openClients = canAdd ? () => setOpenSheet("clients") : undefined;

  return (
    <TabScreen
      eyebrow="Visit Planner"
      title={member.name}
      onTitlePress={() => setOpenSheet("members")}
      actions={
        <>
          <IconButton
            icon="repeat"
            label="Schedules"
            onPress={() => router.push(`/schedules?memberId=${member.id}`)}
          />
          <DayMenu day={day} />
        </>
      }
      toolbar={
        <WeekStrip week={week} onChange={(next) => onChange({ memberId: member.id, date: next })} />
      }
      isScrollable={false}
      floatingAction={
        openClients &&
        day.visits.length > 0 && <FloatingButton label="Add clients" onPress={openClients} />
      }
    >
      <DragScrollView key={`${member.id}/${date}`} onRefresh={week.refresh}>
        {staleSince !== null && <DataAgeBanner age={formatAge(now - staleSince)} />}
        {/* Online, the banner would move the rows for a moment after every drag. */}
        {(!isOnline || failedCount > 0) && <SyncBanner isDataAgeShown={staleSince !== null} />}
        <DayPlan week={week} onAddClients={openClients} />
      </DragScrollView>
      <MemberPickerSheet
        isOpen={openSheet === "members"}
        onClose={closeSheet}
        memberId={member.id}
        onSelect={(memberId) => onChange({ memberId: memberId ?? member.id, date })}
      />
      <AddClientsSheet
        isOpen={openSheet === "clients"}
        onClose={closeSheet}
        excludedIds={getRemainingClientIds(day.visits)}
        maxCount={MAX_VISITS_PER_DAY - countVisits(day.visits)}
        onConfirm={addClients}
      />
    </TabScreen>
  );
}
