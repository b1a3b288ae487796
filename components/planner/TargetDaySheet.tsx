import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { MemberPickerSheet } from "@/components/team/MemberPickerSheet";
import { Banner, Button, PickerBox, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useWeekPlan } from "@/hooks/planner/use-week-plan";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { addDays } from "@/utils/company-time";
import { countVisits, MAX_VISITS_PER_DAY, type PlanDay } from "@/utils/planning";

import { WeekStrip } from "./WeekStrip";

interface TargetDayProps {
  verb: "Move" | "Copy";
  source: PlanDay;
  /** How many visits the chosen day must have room for. */
  visitCount: number;
  onConfirm: (target: PlanDay) => void;
}

interface TargetDaySheetProps extends TargetDayProps {
  title: string;
  onClose: () => void;
}

/** Picks the rep and date that receive visits. It is open while it is mounted. */
export function TargetDaySheet({
  title,
  onClose,
  onConfirm,
  ...pickerProps
}: TargetDaySheetProps): ReactElement {
  function confirmTarget(target: PlanDay): void {
    onClose();
    onConfirm(target);
  }

  return (
    <Sheet isOpen onClose={onClose} title={title} subtitle="To this rep and day">
      <TargetDayPicker {...pickerProps} onConfirm={confirmTarget} />
    </Sheet>
  );
}

function TargetDayPicker({ verb, source, visitCount, onConfirm }: TargetDayProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatters();
  const [memberId, setMemberId] = useState(source.memberId);
  const [date, setDate] = useState(source.date < today ? today : addDays(source.date, 1));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const member = useRecords("members").recordsById.get(memberId);
  const week = useWeekPlan(memberId, date);

  function findProblem(): string | null {
    if (!member?.active) return "This rep is deactivated. Choose another.";
    if (date < today) return "This day has passed. Choose today or a later day.";
    if (memberId === source.memberId && date === source.date) return "Choose another day or rep.";
    const hasRoom = countVisits(week.day.visits) + visitCount <= MAX_VISITS_PER_DAY;
    return hasRoom ? null : `A day can hold at most ${MAX_VISITS_PER_DAY} visits.`;
  }

  const problem = findProblem();
  return (
    <View style={{ gap: spacing.lg }}>
      <PickerBox
        label="Rep"
        valueText={member?.name}
        placeholder="Choose a rep"
        icon="chevron-down"
        isInvalid={false}
        onPress={() => setIsPickerOpen(true)}
      />
      <WeekStrip week={week} onChange={setDate} />
      {problem && <Banner tone="warning" message={problem} />}
      <Button
        label={`${verb} to ${formatDate(date, "medium")}`}
        isDisabled={problem !== null}
        onPress={() => onConfirm(week.day)}
      />
      <MemberPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        memberId={memberId}
        onSelect={(selectedId) => setMemberId(selectedId ?? memberId)}
      />
    </View>
  );
}
