import { type ReactElement, useState } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { ReasonSheet } from "@/components/ui";
import { useDeletionDecisions } from "@/hooks/data-deletion/use-deletion-queue";
import { useToast } from "@/hooks/feedback/use-toast";
import { describeError } from "@/services/api/error-messages";

import type { DecisionSheetProps } from "./QueueCard";

export function RefuseRequestSheet({ decision, onClose }: DecisionSheetProps): ReactElement {
  const { refuseRequest } = useDeletionDecisions(decision.requestId);
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitRefusal(reason: string): Promise<void> {
    try {
      await refuseRequest(reason);
    } catch (error) {
      return setErrorMessage(describeError(error));
    }
    showToast("Request refused");
    onClose();
  }

  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title="Refuse this request?"
      message={`${decision.member.name} sees your reason and can ask again.`}
      placeholder="An expense is still unpaid"
      confirmLabel="Refuse request"
      errorMessage={errorMessage}
      onConfirm={submitRefusal}
    >
      {!errorMessage && <ConnectionRequiredBanner />}
    </ReasonSheet>
  );
}
