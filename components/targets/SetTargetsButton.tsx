import { useState, type ReactElement } from "react";

import { Button, Sheet } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { MonthResult } from "@/types/entities";

import { TargetForm } from "./TargetForm";

interface SetTargetsButtonProps {
  label: string;
  month: string;
  results: readonly MonthResult[];
}

export function SetTargetsButton({ label, month, results }: SetTargetsButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const firstMember = useRecords("members").recordsById.get(results[0]?.memberId ?? "");
  const recipients = results.length > 1 ? `each of ${results.length} reps` : firstMember?.name;
  return (
    <>
      <Button label={label} icon="bullseye-arrow" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={`Targets for ${useFormatters().formatDate(month, "month")}`}
        subtitle={`For ${recipients}`}
        hasForm
      >
        <TargetForm month={month} results={results} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
