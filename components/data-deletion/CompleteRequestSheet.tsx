import type { ReactElement } from "react";

import { useDeletionDecisions } from "@/hooks/data-deletion/use-deletion-queue";

import { EraseMemberSheet } from "./EraseMemberSheet";
import type { DecisionSheetProps } from "./QueueCard";

export function CompleteRequestSheet({ decision, onClose }: DecisionSheetProps): ReactElement {
  const { completeRequest } = useDeletionDecisions(decision.requestId);
  return <EraseMemberSheet member={decision.member} onErase={completeRequest} onClose={onClose} />;
}
