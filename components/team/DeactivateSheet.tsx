import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import { DirectReportsBanner } from "./DirectReportsBanner";
import { HandoverField } from "./HandoverField";
import type { MemberSheetProps } from "./member-sheet-props";

export function DeactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { deactivateMember, handOverWork } = useMemberActions(member.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const confirmation = useConfirmedAction({
    async runAction() {
      if (successorId) await handOverWork(successorId);
      await deactivateMember();
    },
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
      <HandoverField member={member} successorId={successorId} onChange={setSuccessorId} />
    </ConfirmSheet>
  );
}
