import { useState, type ReactElement } from "react";

import { FilterChip } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";

import { MemberPickerSheet } from "./MemberPickerSheet";

const EVERYONE_LABEL = "All reps";

interface MemberFilterChipProps {
  /** Null filters nobody out. */
  memberId: string | null;
  onChange: (memberId: string | null) => void;
  /** False saves width in a row of three chips. */
  hasIcon?: boolean;
}

export function MemberFilterChip({
  memberId,
  onChange,
  hasIcon = true,
}: MemberFilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const member = useRecords("members").recordsById.get(memberId ?? "");
  return (
    <>
      <FilterChip
        hasDropdown
        icon={hasIcon ? "account-outline" : undefined}
        label={member?.name ?? EVERYONE_LABEL}
        isSelected={memberId !== null}
        onPress={() => setIsOpen(true)}
      />
      <MemberPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        memberId={memberId}
        onSelect={onChange}
        everyoneLabel={EVERYONE_LABEL}
        includesInactive
      />
    </>
  );
}
