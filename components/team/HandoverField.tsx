import { type ReactElement, useState } from "react";

import { FieldFrame, OptionSheet, PickerBox } from "@/components/ui";
import { useMemberOptions } from "@/hooks/team/use-member-options";
import type { Member } from "@/types/entities";

const LABEL = "Hand their work to";

interface HandoverFieldProps {
  member: Member;
  successorId: string | null;
  onChange: (successorId: string | null) => void;
}

/** Picks the colleague who takes over from a member who is being deactivated or erased. */
export function HandoverField({ member, successorId, onChange }: HandoverFieldProps): ReactElement {
  const options = useMemberOptions().filter(({ value }) => value !== member.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={LABEL} hint="They get the planned visits, schedules and open tasks.">
      <PickerBox
        label={LABEL}
        valueText={options.find(({ value }) => value === successorId)?.label}
        placeholder="Nobody"
        icon="chevron-down"
        isInvalid={false}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={LABEL}
        searchPlaceholder="Search by name"
        options={options}
        value={successorId}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
