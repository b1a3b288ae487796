import type { ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { ConfirmSheet } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import type { MemberSheetProps } from "./member-sheet-props";

export function ReactivateSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { reactivateMember } = useMemberActions(member.id);
  const confirmation = useConfirmedAction({
    runAction: reactivateMember,
    successMessage: `${member.name} reactivated`,
    onClose,
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isOpen
      title={`Reactivate ${member.name}?`}
      message={`They can sign in again with their password. Their role is still ${ROLE_LABELS[member.role].toLowerCase()}.`}
      confirmLabel="Reactivate"
    >
      {!confirmation.errorMessage && <ConnectionRequiredBanner />}
    </ConfirmSheet>
  );
}
