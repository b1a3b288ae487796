import { type ReactElement, useState } from "react";

import { IconButton, type MenuAction, MenuSheet } from "@/components/ui";
import { usePlanActions } from "@/hooks/planner/use-plan-actions";
import { useFormatters } from "@/hooks/use-company-time";
import { formatCount } from "@/utils/formatters";
import { countVisits, isMovable, type PlanDay } from "@/utils/planning";
import { isRemaining } from "@/utils/visits";

import { TargetDaySheet } from "./TargetDaySheet";
import { openNewSchedule } from "./open-new-schedule";

/** The header button for changes to a whole day. It is disabled on a day without a plan. */
export function DayMenu({ day }: { day: PlanDay }): ReactElement {
  const actions = usePlanActions(day);
  const { formatDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<"menu" | "copy" | "move" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const plannedCount = countVisits(day.visits.filter(({ isUnplanned }) => !isUnplanned));
  const movableVisits = day.visits.filter(isMovable);
  const remainingVisits = day.visits.filter(isRemaining);
  const moveLabel = `Move ${formatCount(movableVisits.length, "visit")}`;

  const menuActions: (MenuAction | false)[] = [
    {
      label: "Copy day",
      description: "The same clients, order and plan times",
      icon: "content-copy",
      onPress: () => setOpenSheet("copy"),
    },
    {
      label: "Repeat this day",
      description: "As a schedule, every 1 to 4 weeks",
      icon: "repeat",
      onPress: () => openNewSchedule(day),
    },
    movableVisits.length > 0 && {
      label: moveLabel,
      description: "To another day or rep",
      icon: "calendar-arrow-right",
      onPress: () => setOpenSheet("move"),
    },
    remainingVisits.length > 0 && {
      label: `Cancel ${formatCount(remainingVisits.length, "visit")}`,
      description: "Those that haven't started",
      icon: "calendar-remove-outline",
      isDestructive: true,
      onPress: () => actions.cancelVisits(remainingVisits),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Day actions"
        isDisabled={plannedCount === 0}
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={formatDate(day.date, "full")}
        actions={menuActions.filter((action) => action !== false)}
      />
      {openSheet === "copy" && (
        <TargetDaySheet
          onClose={closeSheet}
          title={`Copy ${formatDate(day.date, "full")}`}
          verb="Copy"
          source={day}
          visitCount={plannedCount}
          onConfirm={actions.copyDay}
        />
      )}
      {openSheet === "move" && (
        <TargetDaySheet
          onClose={closeSheet}
          title={moveLabel}
          verb="Move"
          source={day}
          visitCount={movableVisits.length}
          onConfirm={(target) => actions.moveVisits(movableVisits, target)}
        />
      )}
    </>
  );
}
