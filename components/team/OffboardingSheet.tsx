import { useState, type ReactElement, type ReactNode } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { ConfirmSheet } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import { DirectReportsBanner } from "./DirectReportsBanner";
import { HandoverField } from "./HandoverField";
import type { MemberSheetProps } from "./member-sheet-props";

interface OffboardingSheetProps extends MemberSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  /** Runs after the handover, if a successor was chosen. */
  runAction: () => Promise<void>;
  children?: ReactNode;
}

/** Confirms an action that ends a member's access, and offers to hand over their work first. */
export function OffboardingSheet({
  member,
  onClose,
  successMessage,
  runAction,
  children,
  ...texts
}: OffboardingSheetProps): ReactElement {
  const { handOverWork } = useMemberActions(member.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const confirmation = useConfirmedAction({
    async runAction() {
      if (successorId) await handOverWork(successorId);
      await runAction();
    },
    successMessage,
    onClose,
  });
  return (
    <ConfirmSheet {...confirmation} {...texts} isOpen isDestructive>
      {children}
      <DirectReportsBanner manager={member} />
      <HandoverField member={member} successorId={successorId} onChange={setSuccessorId} />
      {!confirmation.errorMessage && <ConnectionRequiredBanner />}
    </ConfirmSheet>
  );
}
