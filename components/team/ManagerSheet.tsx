import type { ReactElement } from "react";

import { OptionSheet } from "@/components/ui";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useManagerOptions } from "@/hooks/team/use-manager-options";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import type { MemberSheetProps } from "./member-sheet-props";

const NO_MANAGER = { value: "", label: "No manager", description: "Only admins see their work" };

export function ManagerSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const options = useManagerOptions(member.id);
  const { assignMember } = useMemberActions(member.id);
  const reportSave = useSaveFeedback();

  function selectManager(value: string): void {
    void reportSave(assignMember({ managerId: value || null }), "Manager saved");
  }

  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={`Manager of ${member.name}`}
      searchPlaceholder="Search by name"
      options={[...options, NO_MANAGER]}
      value={member.managerId ?? NO_MANAGER.value}
      onSelect={selectManager}
    />
  );
}
