import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { PositionButtons } from "@/components/sortable/PositionButtons";
import { DateTimeSheet, type MenuAction, MenuSheet } from "@/components/ui";
import { usePlanActions } from "@/hooks/planner/use-plan-actions";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import { moveItem } from "@/utils/move-item";
import { isMovable, type PlanDay } from "@/utils/planning";
import { isRemaining } from "@/utils/visits";

import { TargetDaySheet } from "./TargetDaySheet";

const DEFAULT_PLAN_TIME = "09:00";

interface VisitMenuProps {
  day: PlanDay;
  /** The menu is closed without one. */
  visit: Visit | undefined;
  onClose: () => void;
}

/** What a manager can do with a visit that has not started, and the sheets that follow. */
export function VisitMenu({ day, visit, onClose }: VisitMenuProps): ReactElement {
  const actions = usePlanActions(day);
  const today = useToday();
  const { formatWallClockTime } = useFormatters();
  const [timedVisit, setTimedVisit] = useState<Visit | null>(null);
  const [movedVisit, setMovedVisit] = useState<Visit | null>(null);
  const remainingVisits = day.visits.filter(isRemaining);
  const index = remainingVisits.findIndex(({ id }) => id === visit?.id);

  function listMenuActions(selected: Visit): MenuAction[] {
    const { plannedTime } = selected;
    const menuActions: (MenuAction | false)[] = [
      isRemaining(selected) && {
        label: plannedTime ? "Change plan time" : "Set plan time",
        description: plannedTime ? formatWallClockTime(plannedTime) : undefined,
        icon: "clock-outline",
        onPress: () => setTimedVisit(selected),
      },
      isRemaining(selected) &&
        plannedTime !== null && {
          label: "Remove plan time",
          icon: "clock-remove-outline",
          onPress: () => actions.setPlanTime(selected, null),
        },
      isMovable(selected) && {
        label: "Move to another day or rep",
        icon: "calendar-arrow-right",
        onPress: () => setMovedVisit(selected),
      },
      selected.status === "cancelled" &&
        day.date >= today && {
          label: "Restore visit",
          icon: "restore",
          onPress: () => actions.restoreVisits([selected]),
        },
      {
        label: "Open visit",
        icon: "storefront-outline",
        onPress: () => router.push(`/visits/${selected.id}`),
      },
      isRemaining(selected) && {
        label: "Cancel visit",
        icon: "calendar-remove-outline",
        isDestructive: true,
        onPress: () => actions.cancelVisits([selected]),
      },
    ];
    return menuActions.filter((action) => action !== false);
  }

  return (
    <>
      {visit && (
        <MenuSheet
          isOpen
          onClose={onClose}
          title={visit.clientName}
          actions={listMenuActions(visit)}
        >
          {index >= 0 && (
            <PositionButtons
              index={index}
              count={remainingVisits.length}
              onMove={(toIndex) => actions.reorderVisits(moveItem(remainingVisits, index, toIndex))}
            />
          )}
        </MenuSheet>
      )}
      {timedVisit && (
        <DateTimeSheet
          isOpen
          onClose={() => setTimedVisit(null)}
          title="Plan time"
          mode="time"
          value={timedVisit.plannedTime ?? DEFAULT_PLAN_TIME}
          onSelect={(time) => actions.setPlanTime(timedVisit, time)}
        />
      )}
      {movedVisit && (
        <TargetDaySheet
          onClose={() => setMovedVisit(null)}
          title={`Move ${movedVisit.clientName}`}
          verb="Move"
          source={day}
          visitCount={1}
          onConfirm={(target) => actions.moveVisits([movedVisit], target)}
        />
      )}
    </>
  );
}
