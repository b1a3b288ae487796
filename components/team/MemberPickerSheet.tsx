import type { ReactElement } from "react";

import { OptionSheet } from "@/components/ui";
import { useMemberOptions } from "@/hooks/team/use-member-options";

const EVERYONE = "everyone";

interface MemberPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  memberId: string | null;
  /** Receives null for the option named `everyoneLabel`. */
  onSelect: (memberId: string | null) => void;
  /** Adds a first option that selects no particular member. */
  everyoneLabel?: string;
  /** Offers deactivated members too, for screens that look back at their records. */
  includesInactive?: boolean;
}

/** Picks one of the members whose records the current member may read. */
export function MemberPickerSheet({
  isOpen,
  onClose,
  memberId,
  onSelect,
  everyoneLabel,
  includesInactive = false,
}: MemberPickerSheetProps): ReactElement {
  const options = useMemberOptions({ includesInactive });
  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose a rep"
      searchPlaceholder="Search by name"
      options={everyoneLabel ? [{ value: EVERYONE, label: everyoneLabel }, ...options] : options}
      value={memberId ?? EVERYONE}
      onSelect={(value) => onSelect(value === EVERYONE ? null : value)}
    />
  );
}
