import type { ReactElement } from "react";

import { DecisionButtons } from "@/components/approvals/DecisionButtons";
import { Avatar, Banner, TintedIcon } from "@/components/ui";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useTeam } from "@/hooks/team/use-team";
import type { DeletionRequest, Member } from "@/types/entities";
import { isLastAdmin } from "@/utils/data-deletion";

import { RequestCard } from "./RequestCard";

export interface Decision {
  action: "complete" | "refuse";
  requestId: string;
  /** A copy, because completing the request removes the member from the phone's store. */
  member: Member;
}

export interface DecisionSheetProps {
  decision: Decision;
  onClose: () => void;
}

interface QueueCardProps {
  request: DeletionRequest;
  onDecide: (decision: Decision) => void;
}

export function QueueCard({ request, onDecide }: QueueCardProps): ReactElement {
  const { members } = useTeam();
  const name = useOwnerName(request);
  const member = members.find(({ id }) => id === request.memberId);
  if (!member) {
    const icon = <TintedIcon name="account-off-outline" tone="neutral" isRound />;
    return <RequestCard request={request} title={name} leading={icon} />;
  }

  const isPending = request.status === "pending";
  const isBlocked = isLastAdmin(member, members);
  return (
    <RequestCard request={request} title={name} leading={<Avatar name={name} />}>
      {isPending && isBlocked && (
        <Banner tone="warning" message="Make a colleague an admin before you complete this." />
      )}
      {isPending && !isBlocked && (
        <DecisionButtons
          labels={{ approve: "Complete", reject: "Refuse" }}
          subject={`the request of ${name}`}
          onApprove={() => onDecide({ action: "complete", requestId: request.id, member })}
          onReject={() => onDecide({ action: "refuse", requestId: request.id, member })}
        />
      )}
    </RequestCard>
  );
}
