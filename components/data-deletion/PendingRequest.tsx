import { type ReactElement, useState } from "react";

import { AppText, Banner, Button } from "@/components/ui";
import { useDeletionRequestActions } from "@/hooks/data-deletion/use-own-deletion-request";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useRefusal } from "@/hooks/sync/use-refusal";
import type { DeletionRequest } from "@/types/entities";

import { DeletionScreen } from "./DeletionScreen";
import { RequestCard } from "./RequestCard";

export function PendingRequest({ request }: { request: DeletionRequest }): ReactElement {
  const { withdrawRequest } = useDeletionRequestActions();
  const reportSave = useSaveFeedback();
  const refusal = useRefusal(request.id);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  async function submitWithdrawal(): Promise<void> {
    setIsWithdrawing(true);
    await reportSave(withdrawRequest(request), "Request withdrawn");
    setIsWithdrawing(false);
  }

  return (
    <DeletionScreen
      footer={
        <Button
          label="Withdraw request"
          variant="secondary"
          isLoading={isWithdrawing}
          onPress={() => void submitWithdrawal()}
        />
      }
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <RequestCard request={request} title="Your request">
        <AppText variant="caption">
          When an admin completes it, you are signed out and can&apos;t sign in again.
        </AppText>
      </RequestCard>
    </DeletionScreen>
  );
}
