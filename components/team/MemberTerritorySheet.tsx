import type { ReactElement } from "react";

import { OptionSheet } from "@/components/ui";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useMemberActions } from "@/hooks/team/use-member-actions";
import { useTerritoryOptions } from "@/hooks/territories/use-territory-options";

import type { MemberSheetProps } from "./member-sheet-props";

const NO_TERRITORY = { value: "", label: "No territory", description: "Sees every client" };

export function MemberTerritorySheet({ member, onClose }: MemberSheetProps): ReactElement {
  const options = useTerritoryOptions();
  const { assignMember } = useMemberActions(member.id);
  const reportSave = useSaveFeedback();

  function selectTerritory(value: string): void {
    void reportSave(assignMember({ territoryId: value || null }), "Territory saved");
  }

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={`Territory of ${member.name}`}
      searchPlaceholder="Search territories"
      options={[...options, NO_TERRITORY]}
      value={member.territoryId ?? NO_TERRITORY.value}
      onSelect={selectTerritory}
    />
  );
}
