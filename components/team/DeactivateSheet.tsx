import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import { DirectReportsBanner } from "./DirectReportsBanner";
import type { MemberSheetProps } from "./ManagerSheet";

export function DeactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { deactivateMember } = useMemberActions(member.id);
  const confirmation = useConfirmedAction({
    runAction: deactivateMember,
    successMessage: `${member.name} deactivated`,
    onClose,
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isOpen
      isDestructive
      title={`Deactivate ${member.name}?`}
      message="They are signed out at once, and their working day ends. Their records stay, and you can reactivate them later."
      confirmLabel="Deactivate"
    >
      <DirectReportsBanner manager={member} />
    </ConfirmSheet>
  );
}
