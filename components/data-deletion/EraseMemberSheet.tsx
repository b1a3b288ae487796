import { useState, type ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { DirectReportsBanner } from "@/components/team/DirectReportsBanner";
import { HandoverField } from "@/components/team/HandoverField";
import type { MemberSheetProps } from "@/components/team/member-sheet-props";
import { Banner, ConfirmSheet } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

interface EraseMemberSheetProps extends MemberSheetProps {
  /** Runs after the handover, if one was chosen. */
  onErase: () => Promise<void>;
}

export function EraseMemberSheet({
  member,
  onErase,
  onClose,
}: EraseMemberSheetProps): ReactElement {
  const { handOverWork } = useMemberActions(member.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const confirmation = useConfirmedAction({
    async runAction() {
      if (successorId) await handOverWork(successorId);
      await onErase();
    },
    successMessage: `Data of ${member.name} deleted`,
    onClose,
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isOpen
      isDestructive
      title={`Delete the data of ${member.name}?`}
      message="Their account, attendance, locations, visits, expenses, reports, audits and photos are deleted. Orders, payments and stock counts stay under “Former member”."
      confirmLabel="Delete for good"
    >
      <Banner
        tone="danger"
        message="This can't be undone. Unpaid expenses and unsent work on their phone are deleted too."
      />
      <DirectReportsBanner manager={member} />
      <HandoverField member={member} successorId={successorId} onChange={setSuccessorId} />
      {!confirmation.errorMessage && <ConnectionRequiredBanner />}
    </ConfirmSheet>
  );
}
