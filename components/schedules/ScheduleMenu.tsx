import { type ReactElement, useState } from "react";

import { ConfirmSheet, IconButton, MenuSheet } from "@/components/ui";
import { useScheduleActions } from "@/hooks/schedules/use-schedule-actions";
import type { Schedule } from "@/types/entities";

interface ScheduleMenuProps {
  schedule: Schedule;
  onDeleted: () => void;
}

/** The header button that pauses, resumes or deletes a saved schedule. */
export function ScheduleMenu({ schedule, onDeleted }: ScheduleMenuProps): ReactElement {
  const { setActive, deleteSchedule } = useScheduleActions();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { active } = schedule;

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    if (await deleteSchedule(schedule)) onDeleted();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Schedule actions"
        onPress={() => setOpenSheet("menu")}
      />
      <MenuSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={schedule.name}
        actions={[
          {
            label: active ? "Pause schedule" : "Resume schedule",
            description: active ? "Cancels its visits from tomorrow on" : "Plans its visits again",
            icon: active ? "pause" : "play-outline",
            onPress: () => void setActive(schedule, !active),
          },
          {
            label: "Delete schedule",
            icon: "trash-can-outline",
            isDestructive: true,
            onPress: () => setOpenSheet("delete"),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === "delete"}
        onClose={closeSheet}
        title="Delete this schedule?"
        message="Its visits from tomorrow on are cancelled, except those that someone has changed."
        confirmLabel="Delete"
        cancelLabel="Keep schedule"
        isDestructive
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
