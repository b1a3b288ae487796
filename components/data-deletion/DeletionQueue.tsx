import { type ComponentProps, type ReactElement, useState } from "react";

import { DataList, type EmptyState, SegmentedControl, StackScreen } from "@/components/ui";
import { listOptions } from "@/components/ui/list-options";
import { DELETION_STATUSES } from "@/constants/data-deletion";
import { useDeletionQueue } from "@/hooks/data-deletion/use-deletion-queue";
import { useListState } from "@/hooks/records/use-list-state";
import type { DeletionRequest } from "@/types/entities";

import { CompleteRequestSheet } from "./CompleteRequestSheet";
import { type Decision, QueueCard } from "./QueueCard";
import { RefuseRequestSheet } from "./RefuseRequestSheet";

type Status = DeletionRequest["status"];

const STATUS_OPTIONS = listOptions(DELETION_STATUSES);

const EMPTY_STATES: Record<Status, ComponentProps<typeof EmptyState>> = {
  pending: {
    icon: "shield-check-outline",
    title: "No requests waiting",
    message: "When a member asks to have their data deleted, you're notified and decide here.",
  },
  done: {
    icon: "account-remove-outline",
    title: "No completed requests",
    message: "A completed request stays here as a record, without the member's name.",
  },
  refused: {
    icon: "account-cancel-outline",
    title: "No refused requests",
    message: "A refused request stays here with your reason.",
  },
};

export function DeletionQueue(): ReactElement {
  const [status, setStatus] = useState<Status>("pending");
  const [decision, setDecision] = useState<Decision | null>(null);
  const listState = useListState(useDeletionQueue(status));
  const DecisionSheet = decision?.action === "complete" ? CompleteRequestSheet : RefuseRequestSheet;
  return (
    <StackScreen
      title="Deletion requests"
      isScrollable={false}
      toolbar={<SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />}
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load the deletion requests"
        variant="cards"
        scrollResetKey={status}
        getKey={({ id }) => id}
        renderItem={(request) => <QueueCard request={request} onDecide={setDecision} />}
        empty={EMPTY_STATES[status]}
      />
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </StackScreen>
  );
}
