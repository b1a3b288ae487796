import type { ReactElement } from "react";

import { useMemberActions } from "@/hooks/team/use-member-actions";

import type { MemberSheetProps } from "./member-sheet-props";
import { OffboardingSheet } from "./OffboardingSheet";

export function DeactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { deactivateMember } = useMemberActions(member.id);
  return (
    <OffboardingSheet
      member={member}
      onClose={onClose}
      title={`Deactivate ${member.name}?`}
      message="They are signed out at once, and their working day ends. Their records stay, and you can reactivate them later."
      confirmLabel="Deactivate"
      successMessage={`${member.name} deactivated`}
      runAction={deactivateMember}
    />
  );
}
